import { copyDay } from '@ingle/domain/climate/programEditing';
import { useState } from 'react';
import { CheckRow } from '../../../components/CheckRow';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { WeekdayPicker } from '../../../components/WeekdayPicker';
import { formatWeekday } from '../../../utils/formatTime';
import { showToast } from '../../../utils/toast';
import { FormSheet } from '../FormSheet';
import { toggleItem } from '../toggleItem';
import { useRoomThermostats } from '../useRoomThermostats';

/** Copies one day to other days, and the resulting week to other thermostats. */
export function CopySheet({ thermostat, day, ...sheetProps }) {
    const { resource, configuration } = thermostat;
    const { thermostats, sendToThermostats } = useRoomThermostats();
    const [days, setDays] = useState([day]);
    const [targetIds, setTargetIds] = useState([]);

    const otherThermostats = thermostats.filter(({ id }) => id !== resource.id);
    const hasOtherDays = days.some((otherDay) => otherDay !== day);

    async function copySchedule() {
        const transitions = copyDay(configuration.program.transitions, day, days);
        if (hasOtherDays) {
            await thermostat.sendRequest('updateThermostatProgram', { transitions });
        }
        const targets = otherThermostats.filter(({ id }) => targetIds.includes(id));
        await sendToThermostats(targets, 'updateThermostatProgram', { transitions, isEnabled: true });
        showToast('Schedule copied.', { tone: 'success' });
    }

    return (
        <FormSheet
            title="Copy schedule"
            subtitle="This replaces the changes that are there now."
            submitLabel="Copy"
            isSubmitDisabled={!hasOtherDays && targetIds.length === 0}
            values={{ days, targetIds }}
            onSubmit={copySchedule}
            {...sheetProps}
        >
            <SectionHeader title={`${formatWeekday(day)} to other days`} />
            <WeekdayPicker value={days} onChange={setDays} />
            {otherThermostats.length > 0 && <SectionHeader title="The week to other thermostats" />}
            <ListGroup>
                {otherThermostats.map(({ id, name }) => (
                    <CheckRow
                        key={id}
                        title={name}
                        isChecked={targetIds.includes(id)}
                        onChange={() => setTargetIds(toggleItem(targetIds, id))}
                    />
                ))}
            </ListGroup>
        </FormSheet>
    );
}
