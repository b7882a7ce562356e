import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { IconCircle } from '../../components/IconCircle';
import { PressableScale } from '../../components/PressableScale';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useNetwork } from '../../hooks/useNetwork';
import { describeReason } from './describeReason';
import { formatRoomTemperature, formatSetpoints, listShownAttributes } from './setpointDisplay';
import { StepButtons } from './StepButtons';
import { useSetpointDraft } from './useSetpointDraft';
import { useThermostat } from './useThermostat';

const MIN_WIDTH_WITH_ICON = 350;

function SummaryCard({ thermostat, isNamed, children }) {
    const { resource, status, mode, command } = thermostat;
    const { getPath } = useNetwork();
    const { width, fontScale } = useWindowDimensions();
    const draft = useSetpointDraft(thermostat);
    const reason = describeReason(thermostat, draft.setpoints);

    const attributes = listShownAttributes(thermostat);
    const attribute = status.operatingState === 'cooling' ? attributes.at(-1) : attributes[0];
    const hasSteps = attribute !== undefined && mode !== 'off' && resource.canControl;
    const roomTemperature = formatRoomTemperature(thermostat);

    return (
        <Card glow={reason.isActive ? reason.color : undefined} style={styles.card}>
            <Row gap={spacing.small}>
                <PressableScale
                    aria-label={[resource.name, roomTemperature, reason.text].filter(Boolean).join(', ')}
                    onPress={() => router.push(getPath(`thermostats/${resource.id}`))}
                    style={styles.summary}
                >
                    {width / fontScale >= MIN_WIDTH_WITH_ICON && (
                        <IconCircle icon={reason.icon} color={reason.color} isFilled={reason.isActive} />
                    )}
                    <Column gap={0} isFlexible>
                        {isNamed && Boolean(roomTemperature) && (
                            <Text variant="caption" color={colors.secondaryText} numberOfLines={2}>
                                {resource.name}
                            </Text>
                        )}
                        <Text variant={roomTemperature ? 'headline' : 'subtitle'}>
                            {roomTemperature ?? resource.name}
                            {hasSteps && !reason.setpointLabel && (
                                <Text
                                    variant="caption"
                                    style={styles.setpoint}
                                >{`  set to ${formatSetpoints(draft.setpoints, thermostat)}`}</Text>
                            )}
                        </Text>
                        <Text variant="caption" color={reason.color}>
                            {reason.text}
                        </Text>
                    </Column>
                </PressableScale>
                {hasSteps && (
                    <StepButtons
                        draft={draft}
                        attribute={attribute}
                        name={resource.name}
                        disabledReason={command.disabledReason}
                    />
                )}
            </Row>
            {children}
        </Card>
    );
}

/** A card with a thermostat's room temperature, its reason and step buttons. `children` go below them. */
export function ThermostatSummary({ resourceId, ...cardProps }) {
    const thermostat = useThermostat(resourceId);
    return thermostat ? <SummaryCard thermostat={thermostat} {...cardProps} /> : null;
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 0 },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.gap },
    setpoint: { letterSpacing: 0 },
});
