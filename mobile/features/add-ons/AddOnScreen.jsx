import { CHAT_CONTROL_ID, HISTORY_ARCHIVE_ID, VOICE_BRIDGE_ID } from '@ingle/domain/add-ons/catalogue';
import { useNetwork } from '../../hooks/useNetwork';
import { AddOnRoute } from './AddOnRoute';
import { ArchiveScreen } from './archive/ArchiveScreen';
import { VoiceBridgeScreen } from './bridge/VoiceBridgeScreen';
import { ChatScreen } from './chat/ChatScreen';
import { ResultScreen } from './results/ResultScreen';
import { AddOnDetails } from './store/AddOnDetails';
import { isPaused } from './store/getAddOnStatus';

const SCREENS_BY_ADD_ON_ID = {
    [HISTORY_ARCHIVE_ID]: ArchiveScreen,
    [VOICE_BRIDGE_ID]: VoiceBridgeScreen,
    [CHAT_CONTROL_ID]: ChatScreen,
};

function AddOnContent({ addOn }) {
    const { network } = useNetwork();
    const hasData = addOn.installation && !isPaused(addOn);
    const hasHost = addOn.runtime !== 'gateway' || network.sites.length > 0;
    const OwnScreen = addOn.runtime === 'cloud' ? ResultScreen : SCREENS_BY_ADD_ON_ID[addOn.id];

    return OwnScreen && hasData && hasHost && !addOn.isUnlisted ? (
        <OwnScreen addOn={addOn} />
    ) : (
        <AddOnDetails addOn={addOn} />
    );
}

/** An add-on's own screen while it can run. Otherwise its store page, which says what is missing. */
export function AddOnScreen() {
    return <AddOnRoute screen={AddOnContent} />;
}
