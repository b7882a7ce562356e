import { EQUIPMENT } from './equipment.js';
import { estimateRecoveryMs } from './recoveryRate.js';
import { clampSetpoints, DIRECTIONS, listDirections } from './setpoints.js';
import { resolveTarget } from './target.js';

const PREHEAT_MODES = ['heat', 'cool', 'heatCool'];

/** A hold is never preheated out of, so that lowering the setpoint always stops the heating. */
function isPreheatAllowed({ program, mode }, { source }) {
    return (
        PREHEAT_MODES.includes(mode) && (source === 'vacation' || (source === 'program' && program.isPreheatEnabled))
    );
}

/**
 * Returns `preheat` (`{ direction, setpointC, arrivalAt }` or null) and when it can next change without a report.
 * Once started, a preheat lasts until its transition even if the room gets there early.
 */
export function decidePreheat({ requestedState, target, settings, traits, memory, temperatureC, nowMs, timeZone }) {
    if (temperatureC === null || !isPreheatAllowed(requestedState, target)) {
        return { preheat: null, nextChangeAt: Infinity };
    }
    const parameters = EQUIPMENT[settings.equipmentType].preheat;
    const startTimes = [];
    let preheat = null;
    let arrivalAt = target.endsAt;
    while (arrivalAt <= nowMs + parameters.maxLeadMs) {
        const upcoming = clampSetpoints(resolveTarget(requestedState, arrivalAt, timeZone), traits.ranges);
        for (const direction of listDirections(requestedState.mode)) {
            const { sign, attribute } = DIRECTIONS[direction];
            const setpointC = upcoming[attribute];
            const currentC = preheat?.direction === direction ? preheat.setpointC : target[attribute];
            if (setpointC === null || sign * (setpointC - currentC) <= 0) {
                continue;
            }
            const { samples } = memory.learning;
            const distanceC = sign * (setpointC - temperatureC);
            const startsAt = arrivalAt - estimateRecoveryMs({ samples, direction, distanceC, arrivalAt }, parameters);
            const hasStarted = memory.preheat?.arrivalAt === arrivalAt && memory.preheat.direction === direction;
            if (hasStarted || startsAt <= nowMs) {
                preheat = { direction, setpointC, arrivalAt };
            } else {
                startTimes.push(startsAt);
            }
        }
        arrivalAt = upcoming.endsAt;
    }
    return { preheat, nextChangeAt: Math.min(...startTimes, arrivalAt - parameters.maxLeadMs) };
}
