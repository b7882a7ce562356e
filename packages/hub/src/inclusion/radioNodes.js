import { IngleError } from '@ingle/domain/errors';
import { getValue } from '@ingle/domain/resources';
import isEqual from 'fast-deep-equal';

function getNodeItem({ address, status, manufacturer, model, resources = [] }) {
    const capabilities = [...new Set(resources.flatMap(({ constraints }) => Object.keys(constraints)))];
    const isUnsupported = status === 'ready' && capabilities.every((capability) => capability === 'battery');
    return {
        address,
        status: isUnsupported ? 'unsupported' : status,
        manufacturer,
        model,
        category: resources[0]?.category,
        capabilities,
    };
}

/** An incomplete interview must not delete a resource, and with it that resource's history, scenes and rules. */
function shouldUpdateResources(device, descriptors) {
    const findDescriptor = (entry) => descriptors.find(({ key }) => key === entry.key);
    return (
        device.resources.every(findDescriptor) &&
        (descriptors.length > device.resources.length ||
            device.resources.some((entry) => !isEqual(entry.constraints, findDescriptor(entry).constraints)))
    );
}

/** The nodes of one radio's network. A node becomes a device when the owner sets it up; until then it is pending. */
export function createRadioNodes({ registry, devices }, { kind, onChange }) {
    const nodesByAddress = new Map();
    const setUpsByAddress = new Map();

    const listDevices = () => registry.listDevices().filter((device) => device.kind === kind);
    const findDevice = (address) => listDevices().find((device) => device.address === address);
    const findResourceId = (device, key) => device?.resources.find((entry) => entry.key === key)?.id;

    function reportValues(address, values) {
        const device = findDevice(address);
        if (device) {
            registry.applyReports(
                values.map(({ key, ...rest }) => ({ resourceId: findResourceId(device, key), ...rest })),
            );
        }
    }

    function setNodeOnline(address, online, seenAtMs) {
        const device = findDevice(address);
        if (device) {
            registry.setDeviceOnline(device.id, online, seenAtMs);
        }
    }

    async function addNodeDevice({ address, name, zoneId }, getNodeState) {
        const node = nodesByAddress.get(address);
        if (!node || getNodeItem(node).status !== 'ready') {
            throw new IngleError('NODE_NOT_READY', `address=${address} is not an interviewed, supported node`);
        }
        const { manufacturer, model, isSleepy, resources } = node;
        const device = await devices.addDevice({
            kind,
            name,
            zoneId,
            address,
            manufacturer,
            model,
            isSleepy,
            resources,
        });
        // The adapter may have been unplugged while the plan slot was reserved.
        if (nodesByAddress.has(address)) {
            const { values, online } = getNodeState(address);
            reportValues(address, values);
            setNodeOnline(address, online);
        }
        return device;
    }

    return {
        listDevices,
        reportValues,
        setNodeOnline,
        hasNode: (address) => nodesByAddress.has(address),
        listPendingNodes: () =>
            [...nodesByAddress.values()].filter(({ address }) => !findDevice(address)).map(getNodeItem),

        updateNode(node) {
            nodesByAddress.set(node.address, node);
            const device = findDevice(node.address);
            if (device && node.status === 'ready' && shouldUpdateResources(device, node.resources)) {
                devices.updateDevice(device.id, { resources: node.resources, isSleepy: node.isSleepy });
            }
            onChange();
        },

        /** The node's device stays, offline. It resumes if the node rejoins, unless another may get its address. */
        deleteNode(address, { isAddressReusable = false } = {}) {
            const device = findDevice(address);
            nodesByAddress.delete(address);
            setNodeOnline(address, false);
            if (device && isAddressReusable) {
                devices.updateDevice(device.id, { address: null });
            }
            onChange();
        },

        clearNodes() {
            nodesByAddress.clear();
            listDevices().forEach(({ id }) => registry.setDeviceOnline(id, false));
        },

        /**
         * Reports a keypad entry as a button event, and returns whether it took effect. The hub holds no codes to
         * verify, so an entry can arm a disarmed keypad but never changes an armed one.
         */
        requestArmMode(address, key, armMode) {
            const resource = registry.getResource(findResourceId(findDevice(address), key));
            const isAccepted = resource !== undefined && ['disarmed', armMode].includes(getValue(resource, 'keypad'));
            reportValues(address, [
                { key, capability: 'button', value: `${armMode}:press` },
                ...(isAccepted ? [{ key, capability: 'keypad', value: armMode }] : []),
            ]);
            return isAccepted;
        },

        /** A repeated or concurrent request for one node returns the same device. */
        async setUpNode(params, getNodeState) {
            const { address } = params;
            if (!findDevice(address) && !setUpsByAddress.has(address)) {
                const setUp = addNodeDevice(params, getNodeState).finally(() => setUpsByAddress.delete(address));
                setUpsByAddress.set(address, setUp);
            }
            const device = await (setUpsByAddress.get(address) ?? findDevice(address));
            return { deviceId: device.id, resourceId: device.resources[0].id };
        },
    };
}
