import { inviteDetailsSchema } from '@ingle/domain/sharing/invites';
import { MAX_NAME_LENGTH } from '@ingle/domain/fields';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconCircle } from '../../components/IconCircle';
import { UserPlus } from '../../components/icons';
import { TextField } from '../../components/TextField';
import { useCloud } from '../../hooks/useCloud';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useSheet } from '../../hooks/useSheet';
import { AccessSheet } from './AccessSheet';
import { InviteCodeSheet } from './InviteCodeSheet';

/** Calls `onEnded` when the invite leaves the list of open invites, for example because someone scanned it. */
function useInviteEnd(code, onEnded) {
    const isListed = useCloudDocuments('invites').some((invite) => invite.code === code);
    const wasListedRef = useRef(false);

    useEffect(() => {
        if (wasListedRef.current && !isListed) {
            onEnded();
        }
        wasListedRef.current = isListed;
    }, [isListed, onEnded]);
}

/** The steps of one invite: choose its access, show its code, cancel it. A saved `invite` starts at its code. */
export function InviteSheets({ isOpen, onClose, invite: savedInvite }) {
    const { callFunction } = useCloud();
    const [invite, setInvite] = useState(savedInvite);
    const changeSheet = useSheet();
    const revokeSheet = useSheet();
    const { control, formState, getValues, reset } = useForm({ defaultValues: { label: savedInvite?.label ?? '' } });
    useInviteEnd(invite?.code, onClose);

    async function saveInvite(grant) {
        const details = inviteDetailsSchema.parse({ grant, label: getValues('label').trim() || null });
        const result = invite
            ? await callFunction('updateInvite', { ...details, code: invite.code })
            : await callFunction('createInvite', details);
        setInvite({ ...invite, ...result, ...grant, label: details.label });
        changeSheet.close();
    }

    function openChangeSheet() {
        reset({ label: invite.label ?? '' });
        changeSheet.open();
    }

    async function revokeInvite() {
        await callFunction('revokeInvite', { code: invite.code });
        onClose();
    }

    return (
        <>
            <AccessSheet
                key={changeSheet.openCount}
                isOpen={invite ? changeSheet.isOpen : isOpen}
                onClose={invite ? changeSheet.close : onClose}
                isDirty={formState.isDirty}
                title={invite ? 'Change invite' : 'New invite'}
                subtitle="They see only what you choose here"
                leading={<IconCircle icon={UserPlus} />}
                savedGrant={invite ?? {}}
                saveLabel={invite ? 'Save invite' : 'Create invite'}
                onSave={saveInvite}
            >
                <TextField
                    control={control}
                    name="label"
                    label="Who is it for? (optional)"
                    placeholder="Dog walker"
                    maxLength={MAX_NAME_LENGTH}
                    enterKeyHint="done"
                />
            </AccessSheet>
            {invite && (
                <InviteCodeSheet
                    isOpen={isOpen && !changeSheet.isOpen && !revokeSheet.isOpen}
                    onClose={onClose}
                    invite={invite}
                    onChangeAccess={openChangeSheet}
                    onRevoke={revokeSheet.open}
                />
            )}
            <ConfirmSheet
                {...revokeSheet.sheetProps}
                title="Cancel this invite?"
                message="Its code and link stop working at once."
                confirmLabel="Cancel invite"
                cancelLabel="Keep it"
                isDestructive
                onConfirm={revokeInvite}
            />
        </>
    );
}
