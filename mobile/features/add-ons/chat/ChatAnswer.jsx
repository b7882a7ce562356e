import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { CheckCheck } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../constants/theme';
import { useLink } from '../../../hooks/useLink';
import { usePreferences } from '../../../hooks/usePreferences';
import { useResource } from '../../../hooks/useResource';
import { getErrorMessage } from '../../../utils/errorMessages';
import { joinDetails } from '../../../utils/formatText';
import { describeAction, describeChange, describeValue } from '../../devices/describeValue';
import { useZoneNames } from '../../zones/useZoneNames';
import { DeviceRow } from '../DeviceRow';

const EXAMPLES = 'Try “kitchen lights off”, “set the bedroom to 21” or “is the front door locked?”';
const TEXTS_BY_REFUSAL_REASON = {
    help: `I can switch and dim things, set temperatures, and tell you how things stand. ${EXAMPLES}`,
    notUnderstood: `I didn’t understand that, so I changed nothing. ${EXAMPLES}`,
    severalRequests: 'Ask me for one thing at a time, please. I changed nothing.',
    security: 'I never unlock, lock, open or arm anything. You can do that on the device’s own screen.',
    later: 'I only do things right now. For anything later, make a rule.',
    noControl: 'I’m only allowed to look. Allow Control in my settings and I can change things too.',
    noDevice: 'I can’t find a device for that among those I’m allowed to see.',
    unsupported: 'I can’t do that with this device.',
};

function describeOutcome(command, options) {
    if (!command.result) {
        return { subtitle: 'Sending…' };
    }
    if (command.result.status === 'confirmed') {
        return { subtitle: describeChange(command, options), subtitleColor: colors.statusGood };
    }
    if (command.result.status === 'queued') {
        return { subtitle: `${describeAction(command, options)} when it next wakes`, subtitleColor: colors.statusInfo };
    }
    return { subtitle: getErrorMessage(command.result), subtitleColor: colors.statusAlert };
}

function AnswerRow({ type, item, onPress }) {
    const resource = useResource(item.resourceId);
    const options = { resource, temperatureUnit: usePreferences().temperatureUnit };
    const zoneName = useZoneNames()(resource?.zoneId);
    const isCurrent = useLink(item.hubId).state !== 'offline' && resource?.online;

    const getRowProps = {
        commands: () => describeOutcome(item, options),
        choice: () => ({ subtitle: joinDetails(zoneName, describeAction(item, options)), onPress }),
        readings: () => ({
            subtitle: joinDetails(zoneName, !isCurrent && 'Offline, last known'),
            detail: <Text variant="value">{describeValue(item, options)}</Text>,
        }),
    }[type];
    return <DeviceRow resourceId={item.resourceId} {...getRowProps()} />;
}

/** One answer of Chat control. `onChoose(commands)` answers its question. */
export function ChatAnswer({ answer: { type, reason, items }, onChoose }) {
    if (type === 'refusal') {
        return (
            <Card>
                <Text>{TEXTS_BY_REFUSAL_REASON[reason]}</Text>
            </Card>
        );
    }
    const isChoice = type === 'choice';
    return (
        <ListGroup>
            {isChoice && (
                <Text style={styles.question}>{items.length > 1 ? 'Which one do you mean?' : 'Do you mean this?'}</Text>
            )}
            {items.map((item) => (
                <AnswerRow key={item.resourceId} type={type} item={item} onPress={() => onChoose([item])} />
            ))}
            {isChoice && items.length > 1 && (
                <ListRow icon={CheckCheck} title="All of them" onPress={() => onChoose(items)} />
            )}
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    question: { paddingVertical: spacing.gap },
});
