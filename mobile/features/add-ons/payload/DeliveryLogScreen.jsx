import { useStore } from 'zustand';
import { EmptyState } from '../../../components/EmptyState';
import { Info, Send } from '../../../components/icons';
import { ListScreen } from '../../../components/ListScreen';
import { Note } from '../../../components/Note';
import { PageHeader } from '../../../components/PageHeader';
import { useHubQuery } from '../../../hooks/useHubQuery';
import { useNetworkSession } from '../../../hooks/useNetworkSession';
import { useSheet } from '../../../hooks/useSheet';
import { SitePicker } from '../../add-device/SitePicker';
import { SnapshotGate } from '../../devices/SnapshotGate';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { AddOnRoute } from '../AddOnRoute';
import { useAddOnSite } from '../useAddOnSite';
import { DeliveryRow } from './DeliveryRow';
import { MessagePayloadSheet } from './MessagePayloadSheet';
import { PayloadSheet } from './PayloadSheet';

const FOOTNOTES_BY_RUNTIME = {
    cloud: 'The latest deliveries are kept in your home. Ingle’s cloud passes them on and stores none.',
    gateway: 'It gets the list of devices, then an update whenever one changes. Your gateway keeps the latest.',
    phone: 'The latest deliveries are kept on this phone, until you uninstall it or sign out.',
};

function getSheetTexts(delivery) {
    if (delivery?.errorCode === 'ADD_ON_DELIVERY_UNCONFIRMED') {
        return {
            title: 'What it may have got',
            note: 'These are the readings of the latest attempt, but not its ids. Only Ingle’s cloud knows this add-on’s random ids, and it didn’t answer, so the ones below are made up.',
        };
    }
    const content = delivery?.updateCount
        ? 'Each update is shown in full, with its time.'
        : 'This is everything that was sent.';
    return { title: 'Exactly what it got', note: `${content} The ids are random and belong to this add-on alone.` };
}

function EmptyLog({ addOn }) {
    return (
        <EmptyState
            icon={Send}
            title="Nothing sent yet"
            message={`Each time ${addOn.name} gets data, an exact copy appears here.`}
        />
    );
}

function DeliveryList({ addOn, deliveries, onOpen, ...listProps }) {
    return (
        <ListScreen
            header={<PageHeader title="What it was sent" subtitle={addOn.name} />}
            isGrouped
            data={deliveries}
            renderItem={({ item }) => <DeliveryRow delivery={item} onPress={() => onOpen(item)} />}
            ListFooterComponent={
                deliveries.length > 0 ? <Note icon={Info}>{FOOTNOTES_BY_RUNTIME[addOn.runtime]}</Note> : null
            }
            {...listProps}
        />
    );
}

function HubDeliveryLog({ addOn }) {
    const site = useAddOnSite(addOn.id);
    const payloadSheet = useSheet();
    const params = { deliveryId: payloadSheet.value?.id };
    const query = useHubQuery(site.hubId, 'getAddOnPayload', params, { enabled: payloadSheet.isOpen });

    return (
        <>
            <DeliveryList
                addOn={addOn}
                deliveries={site.record?.deliveries ?? []}
                onOpen={payloadSheet.open}
                ListHeaderComponent={
                    <>
                        <ConnectionBanner hubId={site.hubId} />
                        <SitePicker target={site} />
                    </>
                }
                ListEmptyComponent={
                    <SnapshotGate>
                        <EmptyLog addOn={addOn} />
                    </SnapshotGate>
                }
            />
            <PayloadSheet {...payloadSheet.sheetProps} {...getSheetTexts(payloadSheet.value)} query={query} />
        </>
    );
}

function PhoneDeliveryLog({ addOn }) {
    const { deliveries } = useStore(useNetworkSession().addOnLog.store);
    const payloadSheet = useSheet();

    return (
        <>
            <DeliveryList
                addOn={addOn}
                deliveries={deliveries.filter(
                    ({ installationId }) => installationId === addOn.installation?.installationId,
                )}
                onOpen={({ payload }) => payloadSheet.open(payload)}
                ListEmptyComponent={<EmptyLog addOn={addOn} />}
            />
            <MessagePayloadSheet sheet={payloadSheet} />
        </>
    );
}

export function DeliveryLog({ addOn }) {
    return addOn.runtime === 'phone' ? <PhoneDeliveryLog addOn={addOn} /> : <HubDeliveryLog addOn={addOn} />;
}

export function DeliveryLogScreen() {
    return <AddOnRoute screen={DeliveryLog} />;
}
