import { convertErrorToCommandResult } from '@ingle/protocol/commandResults';
import { useState } from 'react';
import { ButtonRow } from '../../components/ButtonRow';
import { Note } from '../../components/Note';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useLink } from '../../hooks/useLink';
import { formatList } from '../../utils/formatText';
import { playHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { createPresetOptions, PRESET_APPEARANCES } from './climateAppearance';
import { useRoomThermostats } from './useRoomThermostats';

function reportResults(thermostats, results, preset) {
    const failedNames = thermostats
        .filter((_, index) => !['confirmed', 'queued'].includes(results[index].status))
        .map(({ name }) => name);
    const tone = failedNames.length > 0 ? 'error' : 'success';
    const outcome = preset === 'program' ? 'back to their schedules' : `to ${PRESET_APPEARANCES[preset].label}`;
    const sleepNote = results.some(({ status }) => status === 'queued') ? ' Sleeping ones change when they wake.' : '';
    playHaptic(tone);
    showToast(
        tone === 'error' ? `Couldn’t change ${formatList(failedNames)}.` : `Thermostats set ${outcome}.${sleepNote}`,
        { tone },
    );
}

/** Sets every thermostat that the member may control to one preset. */
export function WholeHomePresets() {
    const { thermostats } = useRoomThermostats();
    const sendRequest = useHubRequest();
    const link = useLink();
    const hasHold = useHubSelector('thermostatConfigurations', (items) =>
        items.some(({ source }) => source === 'hold'),
    );
    const hasProgram = useHubSelector('thermostatConfigurations', (items) =>
        items.some(({ program }) => program.isEnabled),
    );
    const [pendingPreset, setPendingPreset] = useState(null);

    async function applyPreset(value) {
        const sendCommand = ({ id, hubId }) =>
            sendRequest(hubId, 'executeCommand', {
                resourceId: id,
                capability: 'thermostat',
                attribute: 'preset',
                value,
            }).catch(convertErrorToCommandResult);
        setPendingPreset(value);
        reportResults(thermostats, await Promise.all(thermostats.map(sendCommand)), value);
        setPendingPreset(null);
    }

    if (thermostats.length === 0) {
        return null;
    }
    const isDisabled = link.state === 'offline' || link.isLoading || pendingPreset !== null;

    return (
        <>
            <SectionHeader
                title="Whole home"
                actionLabel={hasHold ? 'Resume schedules' : undefined}
                isActionDisabled={isDisabled}
                onAction={() => applyPreset('program')}
            />
            <ButtonRow>
                {createPresetOptions(['home', 'away']).map(({ value, label, icon, color }) => (
                    <Pill
                        key={value}
                        icon={icon}
                        label={`All ${label}`}
                        color={color}
                        isLarge
                        isLoading={pendingPreset === value}
                        isDisabled={isDisabled}
                        haptic="impact"
                        onPress={() => applyPreset(value)}
                    />
                ))}
            </ButtonRow>
            {hasProgram && (
                <Note>Schedules take over again at their next change. For a longer trip, use Vacation.</Note>
            )}
        </>
    );
}
