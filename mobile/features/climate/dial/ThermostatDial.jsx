import { DEFAULT_PRESETS, listDirections } from '@ingle/domain/climate/setpoints';
import { convertFromCelsius } from '@ingle/domain/temperature';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, gradients, sizes, spacing } from '../../../constants/theme';
import { capitalizeFirst } from '../../../utils/formatText';
import { playHaptic } from '../../../utils/haptics';
import { SETPOINT_APPEARANCES } from '../climateAppearance';
import { convertToScale, getSetpointScale, listShownAttributes } from '../setpointDisplay';
import { StepButtons } from '../StepButtons';
import { DialFace } from './DialFace';
import { getFractionValue, getPointFraction, getValueFraction } from './dialGeometry';
import { DialHandle } from './DialHandle';
import { DialReadout } from './DialReadout';
import { useDialHandle } from './useDialHandle';

const PHONE_RADIUS = 133;
const TABLET_RADIUS = 170;
// Room outside the track for a handle.
const MARGIN = 16;
const STEP_BUTTON_SIZE = 48;
const MAX_TAP_MOVEMENT = 8;
const AUTO_GRADIENT = [colors.heatAccent, colors.accentText, colors.coolAccent];

function getGradient({ mode, isStale }, attributes) {
    if (isStale || listDirections(mode).length === 0) {
        return gradients.inactive;
    }
    if (attributes.length > 1) {
        return AUTO_GRADIENT;
    }
    return attributes[0] === 'heatSetpointC' ? gradients.heatDial : gradients.coolDial;
}

function useDialRadius() {
    const { width } = useWindowDimensions();
    return width >= sizes.contentWidth ? TABLET_RADIUS : Math.min(PHONE_RADIUS, width / 2 - spacing.gutter - MARGIN);
}

/** `draft` is the result of `useSetpointDraft`, and `reason` of `describeReason`. */
export function ThermostatDial({ thermostat, draft, reason }) {
    const { ranges, unit, status, command } = thermostat;
    const radius = useDialRadius();
    const [chosenAttribute, chooseAttribute] = useState(
        status.operatingState === 'cooling' ? 'coolSetpointC' : 'heatSetpointC',
    );

    const center = radius + MARGIN;
    const isDisabled = Boolean(command.disabledReason);
    const attributes = listShownAttributes(thermostat);
    const selectedAttribute = attributes.includes(chosenAttribute) ? chosenAttribute : attributes[0];
    const scales = attributes.map((attribute) => getSetpointScale(ranges[attribute], unit));
    const scale = { ...scales[0], max: scales.at(-1).max };
    const gradient = getGradient(thermostat, attributes);

    function getHandleOptions(attribute) {
        const limits = scales[attributes.indexOf(attribute)] ?? scale;
        const degrees = convertToScale(draft.setpoints[attribute] ?? DEFAULT_PRESETS.home[attribute], limits);
        function onPreview(value) {
            chooseAttribute(attribute);
            draft.previewSetpoint(attribute, value);
        }
        const onCommit = (value) => draft.commitSetpoint(attribute, value);
        return { degrees, scale, limits, radius, isDisabled, onPreview, onCommit, onCancel: draft.cancelPreview };
    }

    const handles = {
        heatSetpointC: useDialHandle(getHandleOptions('heatSetpointC')),
        coolSetpointC: useDialHandle(getHandleOptions('coolSetpointC')),
    };

    function handleTrackTap({ x, y }) {
        const fraction = getPointFraction(x - center, y - center);
        const isOnTrack = Math.abs(Math.hypot(x - center, y - center) - radius) <= sizes.touchTarget / 2;
        if (isOnTrack && fraction >= 0 && fraction <= 1) {
            playHaptic('selection');
            draft.commitSetpoint(
                selectedAttribute,
                getFractionValue(fraction, scale, handles[selectedAttribute].limits),
            );
        }
    }

    const trackTap = Gesture.Tap()
        .enabled(!isDisabled)
        .maxDistance(MAX_TAP_MOVEMENT)
        .runOnJS(true)
        .onStart(handleTrackTap);
    // The arc runs up to a heating handle, between two handles, or onward from a cooling handle.
    const shownHandles = attributes.map((attribute) => handles[attribute]);
    const [fromHandle, toHandle] = attributes.includes('coolSetpointC') ? shownHandles : [undefined, ...shownHandles];
    const roomFraction =
        status.roomTemperatureC === null
            ? null
            : getValueFraction(convertFromCelsius(status.roomTemperatureC, unit), scale);
    const activeSpans = {
        heatSetpointC: [roomFraction, handles.heatSetpointC.restingFraction],
        coolSetpointC: [handles.coolSetpointC.restingFraction, roomFraction],
    };
    const faceSize = { width: 2 * center, height: 2 * center };

    return (
        <View style={[styles.dial, faceSize]}>
            <GestureDetector gesture={trackTap} touchAction="pan-y">
                <View aria-hidden collapsable={false}>
                    <DialFace
                        center={center}
                        radius={radius}
                        fromFraction={fromHandle?.fraction}
                        toFraction={toHandle?.fraction}
                        gradientSpan={[fromHandle?.restingFraction ?? 0, toHandle?.restingFraction ?? 1]}
                        gradient={gradient}
                        roomFraction={roomFraction}
                        activeSpan={
                            roomFraction === null || thermostat.isStale ? undefined : activeSpans[reason.attribute]
                        }
                        activeColor={reason.color}
                    />
                </View>
            </GestureDetector>
            <DialReadout
                thermostat={thermostat}
                reason={reason}
                setpoints={draft.setpoints}
                attributes={attributes}
                selectedAttribute={selectedAttribute}
                onSelectAttribute={chooseAttribute}
                style={faceSize}
            />
            {attributes.map((attribute) => (
                <DialHandle
                    key={attribute}
                    handle={handles[attribute]}
                    label={capitalizeFirst(SETPOINT_APPEARANCES[attribute].name)}
                    color={gradient === gradients.inactive ? colors.mutedText : SETPOINT_APPEARANCES[attribute].color}
                    center={center}
                    radius={radius}
                    isDisabled={isDisabled}
                    onStep={(sign) => draft.stepSetpoint(attribute, sign)}
                />
            ))}
            <StepButtons
                draft={draft}
                attribute={selectedAttribute}
                name={SETPOINT_APPEARANCES[selectedAttribute].name}
                size={STEP_BUTTON_SIZE}
                disabledReason={command.disabledReason}
                style={styles.steps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    dial: { alignSelf: 'center', marginTop: -spacing.tiny, marginBottom: -spacing.small },
    steps: { position: 'absolute', alignSelf: 'center', bottom: spacing.gap },
});
