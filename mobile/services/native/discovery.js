import { parseTxtRecord, SERVICE_TYPE } from '@ingle/protocol/discovery';
import Zeroconf from 'react-native-zeroconf';

// kDNSServiceErr_PolicyDenied: iOS reports it at once when Local Network access is off.
const POLICY_DENIED_ERROR_CODE = -65570;

/** Reports the gateways and kit devices on the local network until the returned function is called. */
function browseServices({ onService, onServiceLost, onPermissionDenied }) {
    const zeroconf = new Zeroconf();
    const idsByServiceName = new Map();
    let isStopped = false;

    zeroconf.on('resolved', ({ name, ipv4, port, txt }) => {
        const record = parseTxtRecord(txt);
        if (record && ipv4.length > 0) {
            idsByServiceName.set(name, record.id);
            onService({ ...record, host: ipv4[0], port });
        }
    });
    zeroconf.on('remove', (name) => {
        if (idsByServiceName.has(name)) {
            onServiceLost?.(idsByServiceName.get(name));
        }
    });
    zeroconf.on('error', (error) => {
        if (error.code === POLICY_DENIED_ERROR_CODE) {
            onPermissionDenied?.();
        }
    });

    function handleAccessStatus(status) {
        if (isStopped) {
            return;
        }
        if (status === 'denied') {
            onPermissionDenied?.();
        } else if (idsByServiceName.size === 0) {
            // A scan that started while the permission prompt was open may have failed.
            zeroconf.scan({ type: SERVICE_TYPE });
        }
    }

    // The check can take 5 s on iOS, so the scan does not wait for it.
    zeroconf.scan({ type: SERVICE_TYPE });
    zeroconf.checkLocalNetworkAccess({ type: SERVICE_TYPE }).then(handleAccessStatus, console.warn);

    return function stopBrowsing() {
        isStopped = true;
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
    };
}

export const discovery = { browse: browseServices };
