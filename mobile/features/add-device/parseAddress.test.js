import { formatAddress, parseAddress } from './parseAddress';

test.each([
    ['192.168.1.20', '192.168.1.20:7420'],
    [' 192.168.1.20 : 8000 ', '192.168.1.20:8000'],
    ['192,168,1,20', '192.168.1.20:7420'],
    ['192.168.001.020', '192.168.1.20:7420'],
    ['HTTP://192.168.1.20:8000/status', '192.168.1.20:8000'],
    ['RaspberryPi.local.', 'raspberrypi.local:7420'],
    ['fd00::20', '[fd00::20]:7420'],
    ['ws://[FD00::20]:8000', '[fd00::20]:8000'],
])('reads "%s" as %s', (text, expectedAddress) => {
    expect(formatAddress(parseAddress(text, 7420))).toBe(expectedAddress);
});

test.each(['', ':7420', '192.168.1', '192.168.1.256', '192.168.1.20:0', '192.168.1.20:65536', 'pi:port', 'user@pi'])(
    'refuses "%s"',
    (text) => {
        expect(parseAddress(text, 7420)).toBeNull();
    },
);

test('requires a port when there is no default', () => {
    expect(parseAddress('192.168.1.20')).toBeNull();
});
