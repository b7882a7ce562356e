import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';

const GATEWAY_RECORD = {
    name: 'ingle-hub1',
    port: 7420,
    addresses: ['fe80::1', '192.0.2.10'],
    txt: { role: 'gateway', id: 'hub1', paired: '0' },
};

// Only the native half of react-native-zeroconf is replaced. The library reads it on import.
const nativeModule = { scan: jest.fn(), stop: jest.fn(), checkLocalNetworkAccess: jest.fn() };
NativeModules.RNZeroconf = nativeModule;
const { discovery } = require('./discovery');

let stopBrowsing;

function startBrowsing(accessStatus = 'granted') {
    nativeModule.checkLocalNetworkAccess.mockResolvedValue(accessStatus);
    const listeners = { onService: jest.fn(), onServiceLost: jest.fn(), onPermissionDenied: jest.fn() };
    stopBrowsing = discovery.browse(listeners);
    return listeners;
}

afterEach(() => stopBrowsing());

test('reports a gateway at its IPv4 address', () => {
    const { onService } = startBrowsing();

    DeviceEventEmitter.emit('RNZeroconfResolved', GATEWAY_RECORD);

    expect(onService).toHaveBeenCalledWith({
        role: 'gateway',
        id: 'hub1',
        isPaired: false,
        host: '192.0.2.10',
        port: 7420,
    });
});

test('ignores a service without an Ingle TXT record', () => {
    const { onService } = startBrowsing();

    DeviceEventEmitter.emit('RNZeroconfResolved', { ...GATEWAY_RECORD, txt: {} });

    expect(onService).not.toHaveBeenCalled();
});

test('reports the id of a service that disappears', () => {
    const { onServiceLost } = startBrowsing();
    DeviceEventEmitter.emit('RNZeroconfResolved', GATEWAY_RECORD);

    DeviceEventEmitter.emit('RNZeroconfRemove', { name: GATEWAY_RECORD.name });

    expect(onServiceLost).toHaveBeenCalledWith('hub1');
});

test('reports a denial from scan error -65570', () => {
    const { onPermissionDenied } = startBrowsing();

    DeviceEventEmitter.emit('RNZeroconfError', { code: -65570, domain: 'DNSSD', message: 'denied' });

    expect(onPermissionDenied).toHaveBeenCalledTimes(1);
});

test('reports a denial from the access check', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(PermissionsAndroid.RESULTS.DENIED);

    const { onPermissionDenied } = startBrowsing('denied');

    await waitFor(() => expect(onPermissionDenied).toHaveBeenCalledTimes(1));
});

test('reports nothing after it is stopped', () => {
    const { onService } = startBrowsing();

    stopBrowsing();
    DeviceEventEmitter.emit('RNZeroconfResolved', GATEWAY_RECORD);

    expect(onService).not.toHaveBeenCalled();
});
