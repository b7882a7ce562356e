import { vacationSchema } from '@ingle/domain/climate/requestedState';
import { isVacationActive } from '@ingle/domain/climate/target';
import { HOUR_MS, MINUTE_MS, WEEK_MS } from '@ingle/domain/durations';
import { roundToStep } from '@ingle/domain/numbers';
import { useState } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { PillGroup } from '../../../components/PillGroup';
import { ToggleRow } from '../../../components/ToggleRow';
import { useHubSelector } from '../../../hooks/useHubSelector';
import { createPresetOptions } from '../climateAppearance';
import { DateTimeRows } from '../DateTimeRows';
import { FormSheet } from '../FormSheet';
import { TimeZoneNote } from '../TimeZoneNote';
import { useRoomThermostats } from '../useRoomThermostats';

function createDefaultVacation(nowMs) {
    return { startsAt: nowMs - (nowMs % MINUTE_MS), endsAt: roundToStep(nowMs + WEEK_MS, HOUR_MS), preset: 'away' };
}

export function VacationSheet({ thermostat, ...sheetProps }) {
    const { resource, configuration, nowMs } = thermostat;
    const { thermostats, sendToThermostats } = useRoomThermostats();
    const vacationCount = useHubSelector(
        'thermostatConfigurations',
        (items) => items.filter((item) => item.vacation).length,
    );
    const [vacation, setVacation] = useState(configuration.vacation ?? createDefaultVacation(nowMs));
    const [isForAll, setIsForAll] = useState(vacationCount === 0 || vacationCount >= thermostats.length);

    const result = vacationSchema.safeParse(vacation);
    const updateField = (field) => (value) => setVacation({ ...vacation, [field]: value });
    const saveVacation = (value) =>
        sendToThermostats(isForAll ? thermostats : [resource], 'setThermostatVacation', { vacation: value });
    const removeLabel = isVacationActive(configuration, nowMs) ? 'End vacation now' : 'Cancel vacation';

    return (
        <FormSheet
            title="Vacation"
            subtitle="Rules leave the temperature alone, and it’s comfortable again when you return."
            submitLabel="Save vacation"
            validationMessage={result.error?.issues[0].message}
            values={{ vacation, isForAll }}
            onSubmit={() => saveVacation(result.data)}
            removeLabel={configuration.vacation ? removeLabel : undefined}
            onRemove={() => saveVacation(null)}
            {...sheetProps}
        >
            <DateTimeRows
                dateTitle="Leave on"
                timeTitle="Leave at"
                valueMs={vacation.startsAt}
                thermostat={thermostat}
                onChange={updateField('startsAt')}
            />
            <DateTimeRows
                dateTitle="Return on"
                timeTitle="Return at"
                valueMs={vacation.endsAt}
                thermostat={thermostat}
                onChange={updateField('endsAt')}
            />
            <TimeZoneNote thermostat={thermostat} />
            <PillGroup
                label="Preset"
                layout="fill"
                options={createPresetOptions()}
                value={vacation.preset}
                onChange={updateField('preset')}
            />
            {thermostats.length > 1 && (
                <ListGroup>
                    <ToggleRow
                        title="All thermostats"
                        subtitle={isForAll ? undefined : `Only ${resource.name}`}
                        value={isForAll}
                        onChange={setIsForAll}
                    />
                </ListGroup>
            )}
        </FormSheet>
    );
}
