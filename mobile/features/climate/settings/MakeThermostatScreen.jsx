import { DEFAULT_SETTINGS, getSettingsErrors, listLinkedIds } from '@ingle/domain/climate/settings';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { EmptyState } from '../../../components/EmptyState';
import { Router } from '../../../components/icons';
import { PageHeader } from '../../../components/PageHeader';
import { Screen } from '../../../components/Screen';
import { StepScreen } from '../../../components/StepScreen';
import { useHubRequest } from '../../../hooks/useHubRequest';
import { useHubs } from '../../../hooks/useHubs';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useNetwork } from '../../../hooks/useNetwork';
import { useResource } from '../../../hooks/useResource';
import { playHaptic } from '../../../utils/haptics';
import { NameAndZoneForm } from '../../add-device/NameAndZoneForm';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { DeviceChoices } from './DeviceChoices';
import { HeaterSafetyNote } from './HeaterSafetyNote';

const TITLE = 'Make a thermostat';
// The type has no default here: an electric heater taken for a radiator would run on after losing its sensor.
const EMPTY_SETTINGS = { ...DEFAULT_SETTINGS, equipmentType: undefined };

function getErrors(type, settings) {
    const isTypeMissing = settings.heaterId !== null && !settings.equipmentType;
    return {
        ...getSettingsErrors(type, settings),
        ...(isTypeMissing && { equipmentType: 'Choose the type of heating.' }),
    };
}

function ThermostatForm({ gateways }) {
    const { getPath } = useNetwork();
    const sendRequest = useHubRequest();
    const [type, setType] = useState('room');
    const [settings, setSettings] = useState(EMPTY_SETTINGS);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const [isNaming, setIsNaming] = useState(false);
    const linkedIds = listLinkedIds(settings);
    // The first device chosen decides the site, because a thermostat runs on one gateway.
    const firstResource = useResource(linkedIds[0]);
    const heater = useResource(settings.heaterId);
    const guard = useLeaveGuard(linkedIds.length > 0);

    const errors = getErrors(type, settings);

    function changeType(newType) {
        setType(newType);
        setSettings({ ...EMPTY_SETTINGS, heaterId: settings.heaterId });
        setHasSubmitted(false);
    }

    function submitChoices() {
        setHasSubmitted(true);
        setIsNaming(Object.keys(errors).length === 0);
    }

    async function createThermostat({ name, zoneId }) {
        const { resourceId } = await sendRequest(firstResource.hubId, 'createVirtualThermostat', {
            type,
            name,
            zoneId,
            settings,
        });
        playHaptic('success');
        guard.leave(() => {
            router.dismissTo(getPath());
            router.push(getPath(`thermostats/${resourceId}`));
        });
    }

    return (
        <StepScreen
            title={TITLE}
            subtitle={isNaming ? 'Step 2 of 2: name it' : 'Step 1 of 2: choose its devices'}
            onPreviousStep={isNaming ? () => setIsNaming(false) : undefined}
            hasOuterLeaveGuard
            footer={!isNaming && <Button label="Continue" onPress={submitChoices} />}
        >
            <ConnectionBanner />
            {isNaming ? (
                <NameAndZoneForm
                    initialName={type === 'boiler' ? 'Boiler' : 'Thermostat'}
                    initialZoneId={(type === 'boiler' ? heater : firstResource)?.zoneId}
                    submitLabel="Make thermostat"
                    onSubmit={createThermostat}
                >
                    <HeaterSafetyNote heaterId={settings.heaterId} />
                </NameAndZoneForm>
            ) : (
                <DeviceChoices
                    type={type}
                    settings={settings}
                    hubIds={firstResource ? [firstResource.hubId] : gateways.map(({ id }) => id)}
                    errors={hasSubmitted ? errors : {}}
                    onChangeType={changeType}
                    onChangeSettings={(changes) => setSettings({ ...settings, ...changes })}
                />
            )}
            <DiscardSheet guard={guard} message="The thermostat won’t be made." />
        </StepScreen>
    );
}

export function MakeThermostatScreen() {
    const { gateways } = useHubs();
    const { getPath } = useNetwork();

    if (gateways.length > 0) {
        return <ThermostatForm gateways={gateways} />;
    }
    return (
        <Screen header={<PageHeader title={TITLE} />}>
            <EmptyState
                icon={Router}
                title="This needs a gateway"
                message="A thermostat has to keep running while your phone is away or asleep."
                actionLabel="Add a gateway"
                onAction={() => router.replace(getPath('add-device/gateway'))}
            />
        </Screen>
    );
}
