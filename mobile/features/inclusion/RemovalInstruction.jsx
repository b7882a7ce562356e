import { Banner } from '../../components/Banner';
import { Hourglass } from '../../components/icons';
import { Text } from '../../components/Text';
import { RADIO_APPEARANCES } from './radioAppearance';

/** Says what to do at a radio device before its removal starts, and while the radio waits for it. */
export function RemovalInstruction({ kind, isRemoving }) {
    const { removalInstruction, removalPrompt } = RADIO_APPEARANCES[kind];
    if (isRemoving) {
        return <Banner isTinted icon={Hourglass} title="Waiting for the device…" message={removalPrompt} />;
    }
    return <Text>{removalInstruction}</Text>;
}
