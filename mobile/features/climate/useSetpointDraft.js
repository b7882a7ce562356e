import { clampSetpoints, DEFAULT_PRESETS, moveSetpoint } from '@ingle/domain/climate/setpoints';
import { clampNumber } from '@ingle/domain/numbers';
import { convertToCelsius } from '@ingle/domain/temperature';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playHaptic } from '../../utils/haptics';
import { convertToScale, formatSetpoint, getSetpointScale } from './setpointDisplay';

/**
 * Returns the setpoints to show while the user adjusts them, before the thermostat has answered.
 * One command is in flight at a time; steps made meanwhile collapse to the last.
 */
export function useSetpointDraft(thermostat) {
    const { ranges, unit } = thermostat;
    const [drafts, setDrafts] = useState([]);
    const unsentDrafts = useRef(new Map());
    const isSending = useRef(false);

    const applyDraft = (values, { attribute, valueC }) => moveSetpoint(values, attribute, valueC);
    const setpoints = clampSetpoints(drafts.reduce(applyDraft, thermostat.setpoints), ranges);

    /** `degrees` is in the display unit. */
    function addDraft(attribute, degrees, isPreview) {
        const { min, max } = ranges[attribute];
        const draft = { attribute, valueC: clampNumber(convertToCelsius(degrees, unit), min, max), isPreview };
        setDrafts((current) => [...current.filter((other) => other.attribute !== attribute), draft]);
        return draft;
    }

    async function commitSetpoint(attribute, degrees) {
        unsentDrafts.current.set(attribute, addDraft(attribute, degrees, false));
        if (isSending.current) {
            return;
        }
        isSending.current = true;
        while (unsentDrafts.current.size > 0) {
            const [draft] = unsentDrafts.current.values();
            unsentDrafts.current.delete(draft.attribute);
            await thermostat.setAttribute(draft.attribute, draft.valueC);
            setDrafts((current) => current.filter((other) => other !== draft));
        }
        isSending.current = false;
    }

    /** Returns the value that one step up (`sign` 1) or down (-1) gives, or null at the end of the range. */
    function getSteppedDegrees(attribute, sign) {
        const scale = getSetpointScale(ranges[attribute], unit);
        const degrees =
            convertToScale(setpoints[attribute] ?? DEFAULT_PRESETS.home[attribute], scale) + sign * scale.step;
        return degrees >= scale.min && degrees <= scale.max ? degrees : null;
    }

    function stepSetpoint(attribute, sign) {
        const degrees = getSteppedDegrees(attribute, sign);
        if (degrees !== null) {
            playHaptic('selection');
            AccessibilityInfo.announceForAccessibility(formatSetpoint(convertToCelsius(degrees, unit), unit));
            commitSetpoint(attribute, degrees);
        }
    }

    return {
        setpoints,
        isAdjusting: drafts.length > 0,
        previewSetpoint: (attribute, degrees) => addDraft(attribute, degrees, true),
        cancelPreview: () => setDrafts((current) => current.filter(({ isPreview }) => !isPreview)),
        commitSetpoint,
        getSteppedDegrees,
        stepSetpoint,
    };
}
