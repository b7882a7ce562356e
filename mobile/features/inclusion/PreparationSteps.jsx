import { INCLUSION_DURATION_SECONDS } from '@ingle/domain/radios/inclusion';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RADIO_APPEARANCES } from './radioAppearance';

export function PreparationSteps({ kind }) {
    const { icon, preparationSteps } = RADIO_APPEARANCES[kind];
    return (
        <>
            <EmptyState
                icon={icon}
                title="Get the device ready"
                message={`Your gateway will look for ${INCLUSION_DURATION_SECONDS} seconds.`}
            />
            <ListGroup>
                {preparationSteps.map((step) => (
                    <ListRow key={step.title} {...step} />
                ))}
            </ListGroup>
        </>
    );
}
