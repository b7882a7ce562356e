import { EQUIPMENT } from '@ingle/domain/climate/equipment';
import { MINUTE_MS } from '@ingle/domain/durations';
import { getLocalTime } from '@ingle/domain/localTime';
import { clampNumber, roundToStep } from '@ingle/domain/numbers';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Sunrise } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { Screen } from '../../../components/Screen';
import { Toggle } from '../../../components/Toggle';
import { ToggleRow } from '../../../components/ToggleRow';
import { colors } from '../../../constants/theme';
import { formatDuration } from '../../../utils/formatTime';
import { showErrorToast } from '../../../utils/toast';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { ThermostatPageHeader } from '../ThermostatPageHeader';
import { TimeZoneNote } from '../TimeZoneNote';
import { DaySection } from './DaySection';
import { PresetSection } from './PresetSection';
import { TemplateList } from './TemplateList';
import { VacationRow } from './VacationRow';
import { WeekGrid } from './WeekGrid';

const LEAD_ROUNDING_MS = 5 * MINUTE_MS;

function describePreheat({ program, settings, typicalRecoveryMs }) {
    if (!program.isPreheatEnabled) {
        return 'Starts at the scheduled time';
    }
    if (typicalRecoveryMs === null) {
        return 'Learns how early to start';
    }
    const { maxLeadMs } = EQUIPMENT[settings.equipmentType].preheat;
    const leadMs = clampNumber(roundToStep(typicalRecoveryMs, LEAD_ROUNDING_MS), LEAD_ROUNDING_MS, maxLeadMs);
    return `Starts about ${formatDuration(leadMs)} early`;
}

function getNotice({ configuration: { program }, mode, resource }) {
    if (!resource.canControl) {
        return 'You can see this schedule but not change it.';
    }
    if (!program.isEnabled) {
        return program.transitions.length > 0 ? 'The schedule is off. The temperature stays as you set it.' : undefined;
    }
    return {
        off: 'The thermostat is off. The schedule sets its temperature, but won’t turn it on.',
        deviceProgram: 'The thermostat is following its own program instead of this schedule.',
    }[mode];
}

export function ScheduleScreen({ thermostat }) {
    const { resource, configuration, mode, nowMs, timeZone } = thermostat;
    const { program } = configuration;
    const [selectedDay, selectDay] = useState(getLocalTime(nowMs, timeZone).weekday);

    const hasTransitions = program.transitions.length > 0;
    const isDisabled = Boolean(thermostat.editDisabledReason);
    const notice = getNotice(thermostat);
    const updateProgram = (changes) => thermostat.sendRequest('updateThermostatProgram', changes).catch(showErrorToast);
    const header = (
        <ThermostatPageHeader title="Schedule" resource={resource}>
            {hasTransitions && (
                <Toggle
                    label="Follow the schedule"
                    value={program.isEnabled}
                    isDisabled={isDisabled}
                    onChange={(isEnabled) => updateProgram({ isEnabled })}
                />
            )}
        </ThermostatPageHeader>
    );

    return (
        <Screen header={header}>
            <ConnectionBanner hubId={resource.hubId} />
            {Boolean(notice) && <Banner message={notice} />}
            {hasTransitions ? (
                <>
                    <WeekGrid thermostat={thermostat} selectedDay={selectedDay} onSelectDay={selectDay} />
                    <TimeZoneNote thermostat={thermostat} />
                    <DaySection thermostat={thermostat} day={selectedDay} />
                </>
            ) : (
                <TemplateList thermostat={thermostat} />
            )}
            <ListGroup>
                {hasTransitions && (
                    <ToggleRow
                        icon={Sunrise}
                        color={colors.statusWarning}
                        title={mode === 'cool' ? 'Cool on time' : 'Warm on time'}
                        subtitle={describePreheat(configuration)}
                        value={program.isPreheatEnabled}
                        isDisabled={isDisabled}
                        onChange={(isPreheatEnabled) => updateProgram({ isPreheatEnabled })}
                    />
                )}
                <VacationRow thermostat={thermostat} />
            </ListGroup>
            <PresetSection thermostat={thermostat} />
        </Screen>
    );
}
