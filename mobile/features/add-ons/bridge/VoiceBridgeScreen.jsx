import { setStringAsync } from 'expo-clipboard';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CircleCheck, Copy, Eye, Info, TriangleAlert } from '../../../components/icons';
import { ListScreen } from '../../../components/ListScreen';
import { Note } from '../../../components/Note';
import { QrCard } from '../../../components/QrCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { colors } from '../../../constants/theme';
import { useHubItem } from '../../../hooks/useHubItem';
import { showToast } from '../../../utils/toast';
import { SitePicker } from '../../add-device/SitePicker';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { AddOnEmptyState } from '../AddOnEmptyState';
import { AddOnHeader } from '../AddOnHeader';
import { DeviceRow } from '../DeviceRow';
import { NoDevicesResult } from '../results/ResultView';
import { useAddOnSite } from '../useAddOnSite';
import { WaitingState } from '../WaitingState';

function PairingCard({ pairingCodes: { qr, manual } }) {
    async function copyCode() {
        await setStringAsync(manual);
        showToast('Code copied.', { tone: 'success' });
    }

    return (
        <>
            <Card>
                <Text variant="title" isCentered>
                    Pair your assistant
                </Text>
                <Text color={colors.mutedText} isCentered>
                    In its app, add a Matter device. Then scan or enter this code.
                </Text>
                <QrCard value={qr} label="Matter pairing code" caption={manual.replace(/^(\d{4})(\d{3})/, '$1-$2-')} />
                <Button label="Copy code" icon={Copy} variant="secondary" isCompact onPress={copyCode} />
            </Card>
            <Note icon={Info}>This bridge isn’t Matter-certified, so an assistant may warn you or refuse it.</Note>
        </>
    );
}

function PairingStatus({ bridge: { pairingCodes, devices }, canControl }) {
    return (
        <>
            {pairingCodes ? (
                <PairingCard pairingCodes={pairingCodes} />
            ) : (
                <Banner
                    icon={CircleCheck}
                    color={colors.statusGood}
                    isTinted
                    title="Paired with your assistant"
                    message="To add another, turn on pairing mode in the first one’s app. To start over, uninstall Voice bridge and install it again."
                />
            )}
            {!canControl && (
                <Note icon={Eye}>Control is off: an assistant can see these devices but not change them.</Note>
            )}
            <SectionHeader title={`What your assistant sees (${devices.length})`} />
        </>
    );
}

export function VoiceBridgeScreen({ addOn }) {
    const site = useAddOnSite(addOn.id);
    const bridge = useHubItem('voiceBridges', site.hubId);
    const devices = bridge?.devices ?? [];

    function renderPlaceholder() {
        if (bridge?.state === 'failed') {
            return (
                <AddOnEmptyState
                    addOn={addOn}
                    icon={TriangleAlert}
                    isInactive
                    title="The bridge couldn’t start"
                    message="Check that the gateway has IPv6 and free storage. It tries again every minute, and the rest of your home isn’t affected."
                />
            );
        }
        if (bridge?.state === 'running') {
            return <NoDevicesResult addOn={addOn} />;
        }
        return <WaitingState isOffline={site.isOffline} message="Starting the bridge on your gateway." />;
    }

    return (
        <ListScreen
            header={<AddOnHeader addOn={addOn} subtitle="Matter, on your gateway" />}
            isGrouped
            data={devices}
            keyExtractor={({ resourceId }) => resourceId}
            renderItem={({ item }) => <DeviceRow resourceId={item.resourceId} subtitle={`Appears as “${item.name}”`} />}
            ListHeaderComponent={
                <>
                    <ConnectionBanner hubId={site.hubId} />
                    <SitePicker target={site} />
                    {devices.length > 0 && (
                        <PairingStatus
                            bridge={bridge}
                            canControl={addOn.installation.grantedScopes.includes('control')}
                        />
                    )}
                </>
            }
            ListEmptyComponent={renderPlaceholder()}
        />
    );
}
