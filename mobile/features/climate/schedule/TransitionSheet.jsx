import { transitionsSchema } from '@ingle/domain/climate/program';
import { removeTransitions } from '@ingle/domain/climate/programEditing';
import { getEntrySetpoints } from '@ingle/domain/climate/target';
import { formatTimeOfDay, parseTimeOfDay, weekdaysSchema } from '@ingle/domain/localTime';
import { useState } from 'react';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { ChevronLeft, ChevronRight } from '../../../components/icons';
import { PillGroup } from '../../../components/PillGroup';
import { Row } from '../../../components/Row';
import { TimeDisplay } from '../../../components/TimeDisplay';
import { WeekdayPicker } from '../../../components/WeekdayPicker';
import { playHaptic } from '../../../utils/haptics';
import { createPresetOptions } from '../climateAppearance';
import { FormSheet } from '../FormSheet';
import { SetpointSteppers } from './SetpointSteppers';
import { DAY_MINUTES } from './weekSummary';

const TIME_STEP_MINUTES = 15;
const NEW_TRANSITION = { time: '12:00', preset: 'home' };

function TimeEditor({ time, onChange }) {
    function shiftTime(sign) {
        playHaptic('selection');
        onChange(formatTimeOfDay((parseTimeOfDay(time) + sign * TIME_STEP_MINUTES + DAY_MINUTES) % DAY_MINUTES));
    }

    return (
        <Row gap={0}>
            <IconButton icon={ChevronLeft} label="Earlier" repeatsWhenHeld onPress={() => shiftTime(-1)} />
            <Column isFlexible>
                <TimeDisplay label="Time" value={time} onChange={onChange} />
            </Column>
            <IconButton icon={ChevronRight} label="Later" repeatsWhenHeld onPress={() => shiftTime(1)} />
        </Row>
    );
}

/** Edits `transition`, or adds one to `day` when it is undefined. The change can be applied to further days. */
export function TransitionSheet({ thermostat, day, transition, onDelete, ...sheetProps }) {
    const initial = transition ?? NEW_TRANSITION;
    // The program changes under the sheet as it closes after saving, which must not show as a conflict.
    const [transitions] = useState(thermostat.configuration.program.transitions);
    const [time, setTime] = useState(initial.time);
    const [entry, setEntry] = useState(initial.preset ? { preset: initial.preset } : { setpoints: initial.setpoints });
    const [days, setDays] = useState([day]);

    const keptTransitions = transition ? removeTransitions(transitions, days, transition.time) : transitions;
    const result = transitionsSchema.safeParse([
        ...keptTransitions,
        ...days.map((chosenDay) => ({ day: chosenDay, time, ...entry })),
    ]);
    const error = weekdaysSchema.safeParse(days).error ?? result.error;

    return (
        <FormSheet
            title={transition ? 'Edit change' : 'Add a change'}
            submitLabel={transition ? 'Save change' : 'Add change'}
            validationMessage={error?.issues[0].message}
            values={{ time, entry, days }}
            onSubmit={() => thermostat.sendRequest('updateThermostatProgram', { transitions: result.data })}
            removeLabel={transition && 'Delete change'}
            onRemove={() => onDelete({ days: days.length > 0 ? days : [day], time: transition.time })}
            {...sheetProps}
        >
            <TimeEditor time={time} onChange={setTime} />
            <PillGroup
                label="Preset"
                layout="fill"
                options={createPresetOptions()}
                value={entry.preset}
                onChange={(preset) => setEntry({ preset })}
            />
            <SetpointSteppers
                thermostat={thermostat}
                setpoints={getEntrySetpoints(entry, thermostat.status.presets)}
                onChange={(setpoints) => setEntry({ setpoints })}
            />
            <WeekdayPicker value={days} onChange={setDays} />
        </FormSheet>
    );
}
