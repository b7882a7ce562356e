import { getResourceAttribute, getValue } from '@ingle/domain/resources';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconCircle } from '../../../components/IconCircle';
import { Gauge, Power, Sun } from '../../../components/icons';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { ToggleTrack } from '../../../components/ToggleTrack';
import { colors, gradients, spacing } from '../../../constants/theme';
import { useDelayedFlag } from '../../../hooks/useDelayedFlag';
import { useNow } from '../../../hooks/useNow';
import { formatPercent } from '../../../utils/formatNumber';
import { formatTimestamp } from '../../../utils/formatTime';
import { describeColour, getActiveColour } from '../colourNames';
import { describeAttribute } from '../describeValue';
import { getResourceAppearance } from '../resourceAppearance';
import { getPowerCapability, getPowerCommand, isLight, isOnValue, isTurnedOn } from '../resourceState';

function describePowerState(reportedValue, pendingValue) {
    if (pendingValue !== undefined && isOnValue(pendingValue) !== isOnValue(reportedValue)) {
        return isOnValue(pendingValue) ? 'Turning on…' : 'Turning off…';
    }
    if (reportedValue === undefined) {
        return 'No reading yet';
    }
    return isOnValue(reportedValue) ? 'On' : 'Off';
}

function describeDetail(resource, nowMs) {
    const changedAt = resource.changedAt[getPowerCapability(resource)];
    const colourName = isTurnedOn(resource) && describeColour(getActiveColour(resource));
    return colourName || (changedAt && `Since ${formatTimestamp(changedAt, nowMs)}`);
}

/** The power switch of a resource, with its level slider if it has a level. */
export function PowerCard({ resource, command }) {
    const { sendCommand, getPendingValue, isPending, disabledReason } = command;
    const [previewPercent, setPreviewPercent] = useState(null);
    const isSlow = useDelayedFlag(isPending);
    const nowMs = useNow();

    const powerCapability = getPowerCapability(resource);
    const isOn = isTurnedOn(resource);
    const toggleCommand = getPowerCommand(resource, !isOn);
    const accentColor = getResourceAppearance(resource).color;
    const activeColor = isOn && !disabledReason ? accentColor : undefined;
    const level = getResourceAttribute(resource, 'level');
    const percent = getPendingValue('level') ?? (isOn ? getValue(resource, 'level') : 0) ?? 0;
    const isLevelConfirmed = isOn && previewPercent === null && !isPending;

    return (
        <Card glow={activeColor} style={{ gap: spacing.card }}>
            <PressableScale
                role="switch"
                aria-label="Power"
                aria-checked={isOn}
                aria-busy={isPending}
                isDisabled={disabledReason || !toggleCommand}
                onPress={() => sendCommand(toggleCommand)}
            >
                <Row>
                    <IconCircle
                        icon={Power}
                        color={activeColor ?? colors.secondaryText}
                        isFilled={Boolean(activeColor)}
                        isLoading={isSlow}
                    />
                    <Column gap={1} isFlexible>
                        <Text variant="subtitle">
                            {describePowerState(getValue(resource, powerCapability), getPendingValue(powerCapability))}
                        </Text>
                        <Text variant="caption" color={activeColor}>
                            {isSlow ? 'Waiting for the device' : describeDetail(resource, nowMs)}
                        </Text>
                    </Column>
                    {level && (
                        <Text variant="valueLarge" color={isLevelConfirmed ? colors.primaryText : colors.mutedText}>
                            {formatPercent(previewPercent ?? percent)}
                        </Text>
                    )}
                    {!level && toggleCommand && !disabledReason && <ToggleTrack isOn={isOn} />}
                </Row>
            </PressableScale>
            {level && (
                <Slider
                    label={describeAttribute({ capability: 'level' }, resource)}
                    icon={isLight(resource) ? Sun : Gauge}
                    gradient={isLight(resource) ? gradients.lighting : [accentColor, accentColor]}
                    value={percent}
                    min={level.min}
                    max={level.max}
                    step={level.step}
                    formatValue={formatPercent}
                    isDisabled={Boolean(disabledReason) || !level.isWritable}
                    onPreview={setPreviewPercent}
                    onChange={(value) => sendCommand({ capability: 'level', value })}
                />
            )}
        </Card>
    );
}
