import { hasLowBattery } from '@ingle/domain/zoneHealth';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { HeroIcon } from '../../../components/HeroIcon';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { capitalizeFirst } from '../../../utils/formatText';
import { formatDayAndTime } from '../../../utils/formatTime';
import { describeFault, describeReading, getStateCapability } from '../describeStatus';
import { LowBatteryChip } from '../LowBatteryChip';
import { getStateAppearance } from '../stateAppearance';

function describeChangeTime(resource, capability, nowMs) {
    const changedAt = resource.changedAt[capability];
    if (!changedAt) {
        return undefined;
    }
    const time = formatDayAndTime(changedAt, nowMs);
    return capability === 'button' ? capitalizeFirst(time) : `Since ${time}`;
}

/** The large state of a lock, keypad, alarm, siren, contact, motion sensor or remote. */
export function StateHero({ resource, isStale }) {
    const nowMs = useNow();
    const capability = getStateCapability(resource);
    const { icon, gradient } = getStateAppearance(resource);
    const missingText = capability === 'button' ? 'Not pressed yet' : 'No reading yet';

    return (
        <Column gap={spacing.small} align="center" style={styles.hero}>
            <HeroIcon icon={icon} gradient={gradient} isInactive={isStale} size={188} />
            <Column gap={spacing.hairline}>
                <Text role="heading" aria-level={2} aria-live="polite" variant="headline" isCentered>
                    {describeFault(resource) ?? describeReading(resource, { capability }) ?? missingText}
                </Text>
                <Text color={colors.mutedText} isCentered>
                    {describeChangeTime(resource, capability, nowMs)}
                </Text>
            </Column>
            {hasLowBattery(resource) && <LowBatteryChip resource={resource} />}
        </Column>
    );
}

const styles = StyleSheet.create({
    hero: { paddingVertical: spacing.tiny },
});
