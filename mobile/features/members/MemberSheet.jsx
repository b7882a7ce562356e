import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCloud } from '../../hooks/useCloud';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { showToast } from '../../utils/toast';
import { AccessSheet } from './AccessSheet';
import { useMemberBlocking } from './useMemberBlocking';

/** Edits or removes a member. With no internet, when neither can be saved, it offers to block the member instead. */
export function MemberSheet({ isOpen, onClose, membership, gatewayIds }) {
    const { network, canEdit } = useNetwork();
    const { callFunction } = useCloud();
    const setMemberBlocked = useMemberBlocking();
    const removeSheet = useSheet();
    const blockSheet = useSheet();
    const { id: userId, displayName } = membership;

    async function saveAccess(grant) {
        await callFunction('updateMemberAccess', { userId, grant });
        showToast('Access saved.', { tone: 'success' });
        onClose();
    }

    async function removeMember() {
        await callFunction('removeMember', { userId });
        onClose();
    }

    async function blockMember() {
        await setMemberBlocked(userId, gatewayIds, true);
        onClose();
    }

    return (
        <>
            <AccessSheet
                isOpen={isOpen && !removeSheet.isOpen && !blockSheet.isOpen}
                onClose={onClose}
                title={displayName}
                subtitle="Sees only what you choose here"
                leading={<Avatar name={displayName} />}
                savedGrant={membership}
                saveLabel="Save access"
                onSave={saveAccess}
                secondaryAction={
                    <Button
                        label={canEdit ? `Remove from ${network.name}` : 'Block on the gateway'}
                        variant="destructiveText"
                        onPress={canEdit ? removeSheet.open : blockSheet.open}
                    />
                }
            />
            <ConfirmSheet
                {...removeSheet.sheetProps}
                title={`Remove ${displayName}?`}
                message={`They will no longer see or control anything in ${network.name}. To come back they need a new invite.`}
                confirmLabel="Remove"
                isDestructive
                onConfirm={removeMember}
            />
            <ConfirmSheet
                {...blockSheet.sheetProps}
                title={`Block ${displayName}?`}
                message="This works at home with no internet. Your gateway refuses their phones until you unblock them or change their access."
                confirmLabel="Block"
                isDestructive
                onConfirm={blockMember}
            />
        </>
    );
}
