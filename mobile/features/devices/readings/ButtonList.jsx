import { getResourceAttribute, getValue } from '@ingle/domain/resources';
import { CircleDot } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { formatList } from '../../../utils/formatText';
import { describeButton, describeGesture } from '../attributeWordings';

/** Lists the buttons that a remote declares, with the gestures of each. */
export function ButtonList({ resource }) {
    const events = (getResourceAttribute(resource, 'button').values ?? []).map((event) => event.split(':'));
    const buttonIds = [...new Set(events.map(([buttonId]) => buttonId))];
    const lastButtonId = getValue(resource, 'button')?.split(':')[0];
    const listGestures = (buttonId) =>
        events.filter(([id]) => id === buttonId).map(([, gesture]) => describeGesture(gesture));

    return (
        <ListGroup>
            {buttonIds.map((buttonId) => (
                <ListRow
                    key={buttonId}
                    icon={CircleDot}
                    color={buttonId === lastButtonId ? colors.accentText : colors.mutedText}
                    title={describeButton(buttonId)}
                    subtitle={`Can be ${formatList(listGestures(buttonId), 'or')}`}
                />
            ))}
        </ListGroup>
    );
}
