import { INCLUSION_DURATION_SECONDS } from '@ingle/domain/radios/inclusion';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { RADIO_APPEARANCES } from './radioAppearance';

export function PreparationSteps({ kind, isCompact }) {
    const { icon, preparationSteps } = RADIO_APPEARANCES[kind];
    return (
        <>
            {isCompact ? (
                <SectionHeader title="To add another" />
            ) : (
                <EmptyState
                    icon={icon}
                    title="Get the device ready"
                    message={`Your gateway will look for ${INCLUSION_DURATION_SECONDS} seconds.`}
                />
            )}
            <ListGroup>
                {preparationSteps.map((step) => (
                    <ListRow key={step.title} {...step} />
                ))}
            </ListGroup>
        </>
    );
}
