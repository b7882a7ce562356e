import { formatCode } from '@ingle/domain/codes';
import { setStringAsync } from 'expo-clipboard';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Copy, KeyRound, Share } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QrCard } from '../../components/QrCard';
import { Sheet } from '../../components/Sheet';
import { useNetwork } from '../../hooks/useNetwork';
import { useServices } from '../../services/ServicesContext';
import { joinDetails } from '../../utils/formatText';
import { showErrorToast, showToast } from '../../utils/toast';
import { describeGrantRights, describeGrantScope, describeGrantTimes } from './describeGrant';
import { describeInviteExpiry } from './describeInviteExpiry';
import { createInviteLink, createInviteMessage } from './inviteLinks';
import { useGrantContext } from './useGrantContext';

export function InviteCodeSheet({ isOpen, onClose, invite, onChangeAccess, onRevoke }) {
    const { network } = useNetwork();
    const { sharing } = useServices();
    const home = useGrantContext();
    const { code } = invite;

    async function copyCode() {
        await setStringAsync(formatCode(code));
        showToast('Code copied.', { tone: 'success' });
    }

    function shareInvite() {
        sharing.shareText(createInviteMessage(code, network.name)).catch(showErrorToast);
    }

    const footer = (
        <>
            <ButtonRow>
                <Button label="Copy" icon={Copy} variant="secondary" onPress={copyCode} />
                <Button label="Share" icon={Share} onPress={shareInvite} />
            </ButtonRow>
            <Button label="Cancel invite" variant="destructiveText" onPress={onRevoke} />
        </>
    );

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={`Invite to ${network.name}`}
            subtitle={joinDetails('Works once', describeInviteExpiry(invite, home.nowMs))}
            isTitleCentered
            footer={footer}
        >
            <QrCard value={createInviteLink(code)} label="Invite QR code" caption={formatCode(code)} />
            <ListGroup>
                <ListRow
                    icon={KeyRound}
                    isIconPlain
                    title={describeGrantScope(invite, home)}
                    subtitle={joinDetails(describeGrantRights(invite), describeGrantTimes(invite, home))}
                    actionLabel="Change"
                    onAction={onChangeAccess}
                />
            </ListGroup>
        </Sheet>
    );
}
