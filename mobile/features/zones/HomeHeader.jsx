import { router } from 'expo-router';
import { IconButton } from '../../components/IconButton';
import { Plus } from '../../components/icons';
import { TabHeader } from '../../components/TabHeader';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useSheet } from '../../hooks/useSheet';
import { AlertBell } from '../alerts/AlertBell';
import { getGreeting } from '../networks/getGreeting';
import { NetworkMenuSheet } from './NetworkMenuSheet';

export function HomeHeader() {
    const { network, isOwner, editDisabledReason, getPath } = useNetwork();
    const nowMs = useNow();
    const menuSheet = useSheet();

    return (
        <TabHeader
            eyebrow={getGreeting(nowMs)}
            title={network.name}
            titleLabel={`${network.name}, networks and settings`}
            onTitlePress={menuSheet.open}
        >
            <AlertBell />
            {isOwner && (
                <IconButton
                    variant="primary"
                    icon={Plus}
                    label="Add device"
                    disabledReason={editDisabledReason}
                    onPress={() => router.push(getPath('add-device'))}
                />
            )}
            <NetworkMenuSheet {...menuSheet.sheetProps} />
        </TabHeader>
    );
}
