import { isOwner } from '@ingle/domain/access';
import { updatePassword } from 'firebase/auth';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Code, KeyRound, Trash2, User } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { RenameSheet } from '../../components/RenameSheet';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { useNetworks } from '../../hooks/useNetworks';
import { useSession } from '../../hooks/useSession';
import { useSheet } from '../../hooks/useSheet';
import { awaitAuthCall } from '../../services/cloud/cloudAuth';
import { useServices } from '../../services/ServicesContext';
import { formatList } from '../../utils/formatText';
import { showToast } from '../../utils/toast';
import { StaleBanner } from '../networks/StaleBanner';
import { PasswordSheet } from './PasswordSheet';

function describeDeletion({ networks, isLoading }) {
    const ownedNames = networks.filter(({ membership }) => isOwner(membership)).map(({ network }) => network.name);
    const ownedText = isLoading ? 'any network that you own' : formatList(ownedNames);
    const consequence = ownedText
        ? `This also deletes ${ownedText} for every member, with all zones, scenes and rules.`
        : 'You leave every network that you have joined.';
    return `${consequence} It can’t be undone.`;
}

export function AccountScreen() {
    const { cloud, firebase } = useServices();
    const { email, profile, signOut, updateDisplayName } = useSession();
    const { isStale } = useCloudStatus();
    const networkList = useNetworks();
    const nameSheet = useSheet();
    const passwordSheet = useSheet();
    const deleteSheet = useSheet();

    async function changePassword({ newPassword }) {
        await awaitAuthCall(updatePassword(firebase.auth.currentUser, newPassword));
        showToast('Password changed.', { tone: 'success' });
    }

    async function deleteAccount() {
        await cloud.callFunction('deleteAccount');
        await signOut({ isAccountDeleted: true });
        showToast('Your account has been deleted.');
    }

    return (
        <Screen header={<PageHeader title="Account" />}>
            <StaleBanner />
            <Column align="center" gap={spacing.small} style={{ paddingVertical: spacing.card }}>
                <Avatar name={profile.displayName} size={80} />
                <Text isCentered style={{ alignSelf: 'stretch' }}>
                    {email}
                </Text>
                {profile.isDeveloper && <Chip icon={Code} label="Developer account" />}
            </Column>
            <ListGroup>
                <ListRow
                    icon={User}
                    title="Name"
                    subtitle={profile.displayName}
                    isDisabled={isStale}
                    onPress={nameSheet.open}
                />
                <ListRow
                    icon={KeyRound}
                    color={colors.coolAccent}
                    title="Change password"
                    isDisabled={isStale}
                    onPress={passwordSheet.open}
                />
            </ListGroup>
            <ListGroup>
                <ListRow
                    icon={Trash2}
                    color={colors.statusAlert}
                    title="Delete account"
                    titleColor={colors.statusAlert}
                    isDisabled={isStale}
                    onPress={deleteSheet.open}
                />
            </ListGroup>
            <RenameSheet
                {...nameSheet.sheetProps}
                title="Your name"
                subtitle="People in your networks see it."
                initialName={profile.displayName}
                onSubmit={updateDisplayName}
            />
            <PasswordSheet
                {...passwordSheet.sheetProps}
                title="Change password"
                message="If you lost a phone, also remove it under Phones. A new password alone doesn’t stop it working at home."
                confirmLabel="Save password"
                asksForNewPassword
                onConfirm={changePassword}
            />
            <PasswordSheet
                {...deleteSheet.sheetProps}
                title="Delete your account?"
                message={describeDeletion(networkList)}
                confirmLabel="Delete account"
                isDestructive
                onConfirm={deleteAccount}
            />
        </Screen>
    );
}
