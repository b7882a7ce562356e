import { resolveAttribute } from '@ingle/domain/capabilities';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CircleCheck, Plus } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../constants/theme';
import { useNetwork } from '../../../hooks/useNetwork';
import { usePreferences } from '../../../hooks/usePreferences';
import { useResource } from '../../../hooks/useResource';
import { formatCount } from '../../../utils/formatText';
import { formatWallTime, formatWeekdays } from '../../../utils/formatTime';
import { describeAction } from '../../devices/describeValue';
import { getDraftSubpath } from '../../rules/editor/ruleDraft';
import { useRules } from '../../rules/useRules';
import { AddOnEmptyState } from '../AddOnEmptyState';
import { DeviceRow } from '../DeviceRow';

function isSameAction(first, second) {
    const isSameAttribute =
        first.capability === second.capability && resolveAttribute(first) === resolveAttribute(second);
    return first.resourceId === second.resourceId && isSameAttribute && first.value === second.value;
}

function RoutineCard({ routine: { action, time, days, matchedDayCount, observedDayCount } }) {
    const { editDisabledReason, getPath } = useNetwork();
    const { temperatureUnit } = usePreferences();
    const resource = useResource(action.resourceId);
    const existingRule = useRules().rules.find(
        (rule) => rule.schedule?.time === time && rule.actions.some((ruleAction) => isSameAction(ruleAction, action)),
    );
    const draft = { schedule: { time, days }, actions: [action] };

    return (
        <Card>
            <DeviceRow resourceId={action.resourceId} style={styles.device} />
            <Text variant="bodyLarge">
                {describeAction(action, { resource, temperatureUnit })}{' '}
                <Text variant="bodyLarge" weight="bold" color={colors.accentText}>
                    at {formatWallTime(time)}, {formatWeekdays(days)}
                </Text>
            </Text>
            <ProgressBar label="How regular it is" fraction={matchedDayCount / observedDayCount} />
            <Text variant="caption">
                Done by hand around then on {matchedDayCount} of {formatCount(observedDayCount, 'day')}
            </Text>
            {existingRule ? (
                <Note
                    icon={CircleCheck}
                    color={colors.statusGood}
                    actionLabel="Open"
                    onAction={() => router.push(getPath(`rule/${existingRule.id}`))}
                >
                    You have a rule for this.
                </Note>
            ) : (
                <Button
                    label="Make it a rule"
                    icon={Plus}
                    variant="secondary"
                    isCompact
                    disabledReason={resource ? editDisabledReason : 'This device has been removed.'}
                    onPress={() => router.push(getPath(getDraftSubpath(draft)))}
                />
            )}
        </Card>
    );
}

export function RoutinesResult({ addOn, result: { routines } }) {
    if (routines.length === 0) {
        return (
            <AddOnEmptyState
                addOn={addOn}
                title="No routines yet"
                message="When you do the same thing at about the same time on most days, it shows up here."
            />
        );
    }
    return (
        <>
            <SectionHeader title={formatCount(routines.length, 'suggestion')} />
            {routines.map((routine, index) => (
                <RoutineCard key={index} routine={routine} />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    device: { marginVertical: -spacing.gap },
});
