import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ShieldCheck, Smartphone, Trash2 } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { colors } from '../../constants/theme';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useSheet } from '../../hooks/useSheet';
import { useServices } from '../../services/ServicesContext';
import { formatRelativeDay } from '../../utils/formatTime';
import { showToast } from '../../utils/toast';
import { StaleBanner } from '../networks/StaleBanner';
import { listPhones } from './listPhones';
import { PasswordSheet } from './PasswordSheet';

/** Returns the account's phones, or null until the server has listed them. */
function usePhones() {
    const { cloud } = useServices();
    const { userId, publicKey } = useSession();
    const { isSignInRequired } = useCloudStatus();
    const [clientKeys, setClientKeys] = useState(null);

    useEffect(() => {
        const source = { collectionGroupId: 'clientKeys', filters: { userId } };
        return isSignInRequired ? undefined : cloud.subscribeToDocuments(source, { onDocuments: setClientKeys });
    }, [cloud, userId, isSignInRequired]);

    return clientKeys && listPhones(clientKeys, publicKey);
}

export function PhonesScreen() {
    const { cloud } = useServices();
    const { email } = useSession();
    const { isStale, staleReason } = useCloudStatus();
    const phones = usePhones();
    const nowMs = useNow();
    const removeSheet = useSheet();

    async function removePhone({ password }) {
        await cloud.callFunction('removePhone', { publicKey: removeSheet.value.publicKey });
        // The removal ended this phone's sign-in too.
        await cloud.signIn({ email, password });
        showToast('Phone removed.', { tone: 'success' });
    }

    function renderPhoneAction(phone) {
        if (phone.isCurrent) {
            return <Chip label="This phone" color={colors.statusGood} />;
        }
        return (
            <IconButton
                icon={Trash2}
                label={`Remove ${phone.phoneName}`}
                disabledReason={staleReason}
                onPress={() => removeSheet.open(phone)}
            />
        );
    }

    return (
        <Screen header={<PageHeader title="Phones" subtitle="Signed in to your account" />}>
            <StaleBanner />
            {!phones && !isStale && <SkeletonList rowCount={2} />}
            {phones?.length === 0 && (
                <EmptyState
                    icon={Smartphone}
                    title="No phones yet"
                    message="This phone appears here once you create or join a network."
                />
            )}
            <ListGroup>
                {phones?.map((phone) => (
                    <ListRow
                        key={phone.publicKey}
                        icon={Smartphone}
                        title={phone.phoneName}
                        subtitle={`Added ${formatRelativeDay(phone.addedAt, nowMs)}`}
                        trailing={renderPhoneAction(phone)}
                    />
                ))}
            </ListGroup>
            <Banner
                icon={ShieldCheck}
                color={colors.statusGood}
                title="Lost a phone?"
                message="Remove it here. It can’t come back without your password."
            />
            <PasswordSheet
                {...removeSheet.sheetProps}
                title={`Remove ${removeSheet.value?.phoneName}?`}
                message="It loses access as soon as your gateway is online. Your other phones will ask for your password again."
                confirmLabel="Remove phone"
                isDestructive
                onConfirm={removePhone}
            />
        </Screen>
    );
}
