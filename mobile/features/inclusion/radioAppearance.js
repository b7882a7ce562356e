import { CircleDot, Power, Radio, RadioTower, RotateCcw, Tag } from '../../components/icons';
import { colors } from '../../constants/theme';

const POWER_STEP = { icon: Power, title: 'Switch it on', subtitle: 'Near your gateway, or where it will stay' };
const RESET_STEP = { icon: RotateCcw, title: 'Used before? Reset it', subtitle: 'It can be in only one network' };

export const RADIO_APPEARANCES = {
    zigbee: {
        name: 'Zigbee',
        icon: Radio,
        color: colors.lightingAccent,
        pairingInstruction: 'Hold the device’s pairing button until its light blinks.',
        removalInstruction:
            'It will leave your Zigbee network. If it runs on a battery, press its button first to wake it.',
        removalPrompt: 'If it runs on a battery, press its button now.',
        preparationSteps: [
            POWER_STEP,
            RESET_STEP,
            { icon: CircleDot, title: 'Find its pairing button', subtitle: 'You’ll hold it in the next step' },
        ],
    },
    zwave: {
        name: 'Z-Wave',
        icon: RadioTower,
        color: colors.statusInfo,
        pairingInstruction: 'Press the device’s pairing button, often three times quickly.',
        removalInstruction: 'After you tap Remove, press the device’s pairing button within 60 seconds.',
        removalPrompt: 'Press its pairing button now.',
        preparationSteps: [
            POWER_STEP,
            RESET_STEP,
            { icon: Tag, title: 'Find its 5-digit PIN', subtitle: 'Beside the QR code on its label or box' },
        ],
    },
};
