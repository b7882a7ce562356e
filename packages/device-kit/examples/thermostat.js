// A thermostat for a simulated room. It regulates by itself; the hub adds schedules, presets and holds.
import { runDevice } from '@ingle/device-kit/runDevice';

const REGULATION_INTERVAL_MS = 30_000;
const HYSTERESIS_C = 0.3;
const room = { celsius: 19, setpointC: 20, mode: 'heat', isHeating: false };

const device = await runDevice({
    manufacturer: 'Ingle',
    model: 'Example thermostat',
    resources: {
        room: {
            category: 'thermostat',
            attributes: {
                'thermostat.heatSetpointC': {
                    value: room.setpointC,
                    min: 5,
                    max: 30,
                    handleCommand: (setpointC) => regulateRoom({ setpointC }),
                },
                'thermostat.mode': {
                    value: room.mode,
                    values: ['off', 'heat'],
                    handleCommand: (mode) => regulateRoom({ mode }),
                },
                'thermostat.operatingState': {},
                'temperature.celsius': {},
            },
        },
    },
});

function regulateRoom(changes) {
    Object.assign(room, changes);
    const thresholdC = room.setpointC + (room.isHeating ? HYSTERESIS_C : -HYSTERESIS_C);
    room.isHeating = room.mode === 'heat' && room.celsius < thresholdC;
    device.reportValues('room', {
        'thermostat.operatingState': room.isHeating ? 'heating' : 'idle',
        'temperature.celsius': Number(room.celsius.toFixed(1)),
    });
}

/** On real hardware, this would read a sensor. */
function readTemperature() {
    const equilibriumC = room.isHeating ? 35 : 12;
    return room.celsius + (equilibriumC - room.celsius) / 200;
}

regulateRoom({});
setInterval(() => regulateRoom({ celsius: readTemperature() }), REGULATION_INTERVAL_MS);
