import { router } from 'expo-router';
import { IconCircle } from '../../components/IconCircle';
import { FlaskConical, Pencil, Shapes, Trash2 } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { OptionSheet } from '../../components/OptionSheet';
import { RenameSheet } from '../../components/RenameSheet';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../constants/theme';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useHubItem } from '../../hooks/useHubItem';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { useResource } from '../../hooks/useResource';
import { useSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../utils/formatText';
import { getZoneIcon } from '../zones/zoneIcons';
import { findZone, UNASSIGNED_ZONE } from '../zones/zoneMembership';
import { RemoveDeviceSheet } from './RemoveDeviceSheet';
import { getCategoryAppearance, getResourceAppearance } from './resourceAppearance';

const KIND_NAMES = {
    zigbee: 'Zigbee',
    zwave: 'Z-Wave',
    native: 'Kit device',
    simulated: 'Simulated',
    virtual: 'Made from your devices',
};

// A driver cannot tell these apart: a relay may switch a lamp or a heater, and a contact may be on a door or a window.
const INTERCHANGEABLE_CATEGORIES = [
    ['light', 'lamp', 'socket', 'switch', 'heater', 'fan'],
    ['door', 'window', 'contact'],
];

function describeDevice({ kind }, device) {
    return kind === 'simulated'
        ? KIND_NAMES.simulated
        : joinDetails(KIND_NAMES[kind], device?.manufacturer, device?.model);
}

/** The owner's options for a resource: rename, move, show as another category, simulate and remove. */
export function ResourceOptionsSheet({ isOpen, onClose, resourceId }) {
    const resource = useResource(resourceId);
    const device = useHubItem('devices', resource?.deviceId);
    const link = useLink(resource?.hubId);
    const zones = useCloudDocuments('zones');
    const { getPath } = useNetwork();
    const sendRequest = useHubRequest();
    const renameSheet = useSheet();
    const zoneSheet = useSheet();
    const categorySheet = useSheet();
    const removeSheet = useSheet();

    if (!resource) {
        return null;
    }
    const zone = findZone(zones, resource.zoneId);
    const categories = INTERCHANGEABLE_CATEGORIES.find((group) => group.includes(resource.category)) ?? [];
    const isOffline = link.state === 'offline';
    const updateResource = (changes) => sendRequest(resource.hubId, 'updateResource', { resourceId, ...changes });

    function getRowProps(runOption) {
        function onPress() {
            onClose();
            runOption();
        }
        return { onPress, isDisabled: isOffline, isIconPlain: true };
    }

    return (
        <>
            <Sheet
                isOpen={isOpen}
                onClose={onClose}
                title={resource.name}
                subtitle={describeDevice(resource, device)}
                leading={<IconCircle {...getResourceAppearance(resource)} />}
            >
                <ListGroup>
                    <ListRow icon={Pencil} title="Rename" {...getRowProps(renameSheet.open)} />
                    <ListRow icon={getZoneIcon(zone)} title="Move" value={zone.name} {...getRowProps(zoneSheet.open)} />
                    {categories.length > 0 && (
                        <ListRow
                            icon={Shapes}
                            title="Show as"
                            value={getCategoryAppearance(resource.category).label}
                            {...getRowProps(categorySheet.open)}
                        />
                    )}
                    {resource.kind === 'simulated' && (
                        <ListRow
                            icon={FlaskConical}
                            title="Simulator"
                            {...getRowProps(() => router.push(getPath(`simulator/${resource.deviceId}`)))}
                        />
                    )}
                </ListGroup>
                <ListGroup>
                    <ListRow
                        icon={Trash2}
                        color={colors.statusAlert}
                        title="Remove device"
                        titleColor={colors.statusAlert}
                        hasChevron={false}
                        {...getRowProps(removeSheet.open)}
                    />
                </ListGroup>
                {isOffline && <Note isCentered>You can change this device when your home can be reached.</Note>}
            </Sheet>
            <RenameSheet
                {...renameSheet.sheetProps}
                title="Rename device"
                initialName={resource.name}
                onSubmit={(name) => updateResource({ name })}
            />
            <OptionSheet
                {...zoneSheet.sheetProps}
                title="Move to a zone"
                subtitle={zones.length === 0 ? 'Add zones from the home screen first.' : resource.name}
                options={[...zones, UNASSIGNED_ZONE].map((option) => ({
                    value: option.id,
                    label: option.name,
                    icon: getZoneIcon(option),
                }))}
                value={zone.id}
                onChange={(zoneId) => updateResource({ zoneId: zoneId === UNASSIGNED_ZONE.id ? null : zoneId })}
            />
            <OptionSheet
                {...categorySheet.sheetProps}
                title="Show as"
                subtitle="This changes its icon and how it is described."
                options={categories.map((value) => ({ value, ...getCategoryAppearance(value) }))}
                value={resource.category}
                onChange={(category) => updateResource({ category })}
            />
            <RemoveDeviceSheet key={removeSheet.openCount} {...removeSheet.sheetProps} resource={resource} />
        </>
    );
}
