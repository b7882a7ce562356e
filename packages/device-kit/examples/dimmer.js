// A dimmer that prints its output. On real hardware, the handlers would set a PWM pin.
import { runDevice } from '@ingle/device-kit/runDevice';

await runDevice({
    manufacturer: 'Ingle',
    model: 'Example dimmer',
    resources: {
        light: {
            category: 'light',
            attributes: {
                'onOff.on': { value: false, handleCommand: (isOn) => console.log(`Light ${isOn ? 'on' : 'off'}`) },
                'level.percent': { value: 100, handleCommand: (percent) => console.log(`Brightness ${percent}%`) },
            },
        },
    },
});
