import { listDayTransitions } from '@ingle/domain/climate/program';
import { removeTransitions } from '@ingle/domain/climate/programEditing';
import { AddRow } from '../../../components/AddRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useSheet } from '../../../hooks/useSheet';
import { formatWallTime, formatWeekday, formatWeekdays } from '../../../utils/formatTime';
import { CopySheet } from './CopySheet';
import { TransitionRow } from './TransitionRow';
import { TransitionSheet } from './TransitionSheet';
import { describeTransition, listDaySegments } from './weekSummary';

/** The changes of one day, with the sheets that add, edit, delete and copy them. */
export function DaySection({ thermostat, day }) {
    const { transitions } = thermostat.configuration.program;
    const editSheet = useSheet();
    const deleteSheet = useSheet();
    const copySheet = useSheet();

    const canEdit = !thermostat.editDisabledReason;
    const dayTransitions = listDayTransitions(transitions, day);
    const carried = describeTransition(listDaySegments(transitions, day)[0].transition, thermostat);
    const deletion = deleteSheet.value;

    function deleteTransitions() {
        return thermostat.sendRequest('updateThermostatProgram', {
            transitions: removeTransitions(transitions, deletion.days, deletion.time),
        });
    }

    return (
        <>
            <SectionHeader
                title={formatWeekday(day)}
                actionLabel={canEdit ? 'Copy to…' : undefined}
                onAction={copySheet.open}
            />
            <ListGroup>
                {dayTransitions.length === 0 && (
                    <ListRow title="No changes" subtitle={`${carried.label} ${carried.setpointText} all day`} />
                )}
                {dayTransitions.map((transition) => (
                    <TransitionRow
                        key={transition.time}
                        thermostat={thermostat}
                        transition={transition}
                        onPress={canEdit ? () => editSheet.open(transition) : undefined}
                    />
                ))}
                {canEdit && <AddRow title="Add a change" onPress={editSheet.open} />}
            </ListGroup>
            <TransitionSheet
                key={`edit-${editSheet.openCount}`}
                thermostat={thermostat}
                day={day}
                transition={editSheet.value}
                onDelete={deleteSheet.open}
                {...editSheet.sheetProps}
            />
            <CopySheet
                key={`copy-${copySheet.openCount}`}
                thermostat={thermostat}
                day={day}
                {...copySheet.sheetProps}
            />
            {deletion && (
                <ConfirmSheet
                    {...deleteSheet.sheetProps}
                    title={`Delete the change at ${formatWallTime(deletion.time)}?`}
                    message={`For ${formatWeekdays(deletion.days)}, the temperature before it will carry on until the next change.`}
                    confirmLabel="Delete"
                    isDestructive
                    onConfirm={deleteTransitions}
                />
            )}
        </>
    );
}
