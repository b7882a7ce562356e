import { hasCapability } from '@ingle/domain/resources';
import { Redirect } from 'expo-router';
import { IconButton } from '../../components/IconButton';
import { Ellipsis } from '../../components/icons';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { useCommand } from '../../hooks/useCommand';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { useResource } from '../../hooks/useResource';
import { useSheet } from '../../hooks/useSheet';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { LinkChip } from '../networks/LinkChip';
import { LinkSubtitle } from '../networks/LinkSubtitle';
import { useZoneNames } from '../zones/useZoneNames';
import { ColourSection } from './controls/ColourSection';
import { FanSection } from './controls/FanSection';
import { KeypadControl } from './controls/KeypadControl';
import { LockControl } from './controls/LockControl';
import { PowerCard } from './controls/PowerCard';
import { SirenControl } from './controls/SirenControl';
import { getStateCapability } from './describeStatus';
import { RecentHistory } from './history/RecentHistory';
import { MissingResourceScreen } from './MissingResourceScreen';
import { ButtonList } from './readings/ButtonList';
import { EnergySection } from './readings/EnergySection';
import { MeasurementSection } from './readings/MeasurementSection';
import { StateHero } from './readings/StateHero';
import { StatusList } from './readings/StatusList';
import { ResourceNotice } from './ResourceNotice';
import { ResourceOptionsSheet } from './ResourceOptionsSheet';
import { getPowerCapability } from './resourceState';

const SECTIONS_BY_CAPABILITY = {
    lock: LockControl,
    keypad: KeypadControl,
    siren: SirenControl,
    colour: ColourSection,
    fan: FanSection,
    button: ButtonList,
};

function ResourceDetails({ resource }) {
    const { isOwner } = useNetwork();
    const link = useLink(resource.hubId);
    const command = useCommand(resource.id);
    const getZoneName = useZoneNames();
    const optionsSheet = useSheet();
    const zoneName = getZoneName(resource.zoneId);
    const hasOptions = isOwner && link.state !== 'offline';
    const isSwitchable = getPowerCapability(resource) !== undefined;
    const heroCapability = isSwitchable ? undefined : getStateCapability(resource);

    const header = hasOptions ? (
        <PageHeader title={resource.name} subtitle={<LinkSubtitle hubId={resource.hubId} text={zoneName} />}>
            <IconButton icon={Ellipsis} label="Device options" onPress={optionsSheet.open} />
        </PageHeader>
    ) : (
        <PageHeader title={resource.name} subtitle={zoneName}>
            {link.state !== 'local' && <LinkChip hubId={resource.hubId} />}
        </PageHeader>
    );

    return (
        <Screen header={header}>
            <ConnectionBanner hubId={resource.hubId} />
            <ResourceNotice resource={resource} />
            {isSwitchable && <PowerCard resource={resource} command={command} />}
            {heroCapability && <StateHero resource={resource} isStale={!resource.online || link.state === 'offline'} />}
            {Object.entries(SECTIONS_BY_CAPABILITY).map(
                ([capability, Section]) =>
                    hasCapability(resource, capability) && (
                        <Section key={capability} resource={resource} command={command} />
                    ),
            )}
            <MeasurementSection resource={resource} />
            <EnergySection predicate={({ id }) => id === resource.id} />
            <StatusList resource={resource} heroCapability={heroCapability} />
            <RecentHistory resource={resource} />
            {isOwner && <ResourceOptionsSheet {...optionsSheet.sheetProps} resourceId={resource.id} />}
        </Screen>
    );
}

export function ResourceScreen({ resourceId }) {
    const resource = useResource(resourceId);
    const { getPath } = useNetwork();

    if (!resource) {
        return <MissingResourceScreen />;
    }
    return hasCapability(resource, 'thermostat') ? (
        <Redirect href={getPath(`thermostats/${resourceId}`)} />
    ) : (
        <ResourceDetails resource={resource} />
    );
}
