import { useState } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useSheet } from '../../../hooks/useSheet';
import { createPresetOptions, PRESET_APPEARANCES } from '../climateAppearance';
import { FormSheet } from '../FormSheet';
import { formatSetpoints } from '../setpointDisplay';
import { SetpointSteppers } from './SetpointSteppers';

function PresetSheet({ thermostat, preset, ...sheetProps }) {
    const [setpoints, setSetpoints] = useState(thermostat.status.presets[preset]);
    const { label } = PRESET_APPEARANCES[preset];

    return (
        <FormSheet
            title={`${label} temperature`}
            subtitle={`Used wherever the schedule, a scene or a rule sets this thermostat to ${label}.`}
            submitLabel="Save"
            values={setpoints}
            onSubmit={() => thermostat.sendRequest('updateThermostatPreset', { preset, setpoints })}
            {...sheetProps}
        >
            <SetpointSteppers thermostat={thermostat} setpoints={setpoints} onChange={setSetpoints} />
        </FormSheet>
    );
}

export function PresetSection({ thermostat }) {
    const sheet = useSheet();

    return (
        <>
            <SectionHeader title="Temperatures" />
            <ListGroup>
                {createPresetOptions().map(({ value, label, icon, color }) => (
                    <ListRow
                        key={value}
                        icon={icon}
                        color={color}
                        isIconPlain
                        title={label}
                        value={formatSetpoints(thermostat.status.presets[value], thermostat)}
                        onPress={thermostat.editDisabledReason ? undefined : () => sheet.open(value)}
                    />
                ))}
            </ListGroup>
            {sheet.value && (
                <PresetSheet key={sheet.openCount} thermostat={thermostat} preset={sheet.value} {...sheet.sheetProps} />
            )}
        </>
    );
}
