import { hasCapability } from '@ingle/domain/resources';
import { router } from 'expo-router';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { CalendarClock, ChartLine, Settings2 } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PageHeader } from '../../../components/PageHeader';
import { PillGroup } from '../../../components/PillGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { colors } from '../../../constants/theme';
import { useNetwork } from '../../../hooks/useNetwork';
import { BatteryRow } from '../../devices/readings/BatteryRow';
import { ResourceNotice } from '../../devices/ResourceNotice';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { LinkSubtitle } from '../../networks/LinkSubtitle';
import { useZoneNames } from '../../zones/useZoneNames';
import { createPresetOptions } from '../climateAppearance';
import { describeReason } from '../describeReason';
import { ThermostatDial } from '../dial/ThermostatDial';
import { describeProgram } from '../schedule/weekSummary';
import { ThermostatSummary } from '../ThermostatSummary';
import { TimeZoneNote } from '../TimeZoneNote';
import { useSetpointDraft } from '../useSetpointDraft';
import { BoilerPanel } from './BoilerPanel';
import { DeviceOptionsRow } from './DeviceOptionsRow';
import { FanRow } from './FanRow';
import { HoldRow } from './HoldRow';
import { ModeControl } from './ModeControl';
import { OffTimerRow } from './OffTimerRow';

function ThermostatRows({ thermostat, openPage }) {
    const { resource, status, configuration } = thermostat;
    const { isOwner } = useNetwork();
    const hasSetpoints = status.type !== 'boiler';
    const hasProgram = hasSetpoints && configuration !== undefined;

    return (
        <ListGroup>
            {hasProgram && configuration.source !== 'manual' && <HoldRow thermostat={thermostat} />}
            {hasProgram && (
                <ListRow
                    icon={CalendarClock}
                    title="Schedule"
                    subtitle={describeProgram(configuration.program)}
                    onPress={() => openPage('schedule')}
                />
            )}
            {hasCapability(resource, 'fan') && <FanRow thermostat={thermostat} />}
            {hasSetpoints && <OffTimerRow thermostat={thermostat} />}
            {configuration && (
                <ListRow
                    icon={ChartLine}
                    color={colors.statusWarning}
                    title="History"
                    subtitle="Running time and what changed"
                    onPress={() => openPage('history')}
                />
            )}
            {hasCapability(resource, 'battery') && <BatteryRow resource={resource} />}
            {isOwner && <DeviceOptionsRow resourceId={resource.id} />}
        </ListGroup>
    );
}

export function ThermostatScreen({ thermostat }) {
    const { resource, status, configuration, command } = thermostat;
    const { getPath } = useNetwork();
    const getZoneName = useZoneNames();
    const draft = useSetpointDraft(thermostat);
    const reason = describeReason(thermostat, draft.setpoints);

    const isBoiler = status.type === 'boiler';
    const demandIds = configuration?.settings.demandThermostatIds ?? [];
    const openPage = (pageName) => router.push(getPath(`thermostats/${resource.id}/${pageName}`));
    const header = (
        <PageHeader
            title={resource.name}
            subtitle={<LinkSubtitle hubId={resource.hubId} text={getZoneName(resource.zoneId)} />}
        >
            <IconButton icon={Settings2} label="Thermostat settings" onPress={() => openPage('settings')} />
        </PageHeader>
    );

    return (
        <Screen header={header} glowColor={reason.isActive ? reason.color : undefined}>
            <ConnectionBanner hubId={resource.hubId} />
            <ResourceNotice resource={resource} />
            {isBoiler ? (
                <BoilerPanel reason={reason} />
            ) : (
                <ThermostatDial thermostat={thermostat} draft={draft} reason={reason} />
            )}
            {!isBoiler && !reason.setpointLabel && (
                <Banner icon={reason.icon} color={reason.color} isTinted title={reason.text} />
            )}
            <ModeControl thermostat={thermostat} />
            {!isBoiler && (
                <PillGroup
                    label="Preset"
                    layout="fill"
                    options={createPresetOptions()}
                    value={draft.isAdjusting ? undefined : thermostat.preset}
                    isDisabled={Boolean(command.disabledReason)}
                    onChange={(preset) => thermostat.setAttribute('preset', preset)}
                />
            )}
            {!isBoiler && <TimeZoneNote thermostat={thermostat} />}
            <ThermostatRows thermostat={thermostat} openPage={openPage} />
            {demandIds.length > 0 && <SectionHeader title="Its rooms" />}
            {demandIds.map((resourceId) => (
                <ThermostatSummary key={resourceId} resourceId={resourceId} isNamed />
            ))}
        </Screen>
    );
}
