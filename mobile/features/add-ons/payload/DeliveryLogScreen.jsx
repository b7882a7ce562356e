import { EmptyState } from '../../../components/EmptyState';
import { Check, Info, Send, TriangleAlert } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { ListScreen } from '../../../components/ListScreen';
import { Note } from '../../../components/Note';
import { PageHeader } from '../../../components/PageHeader';
import { colors } from '../../../constants/theme';
import { useHubQuery } from '../../../hooks/useHubQuery';
import { useNow } from '../../../hooks/useNow';
import { useSheet } from '../../../hooks/useSheet';
import { getErrorMessage } from '../../../utils/errorMessages';
import { capitalizeFirst, formatCount, joinDetails } from '../../../utils/formatText';
import { formatDayAndTime } from '../../../utils/formatTime';
import { SitePicker } from '../../add-device/SitePicker';
import { SnapshotGate } from '../../devices/SnapshotGate';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { describeScopes } from '../addOnAppearance';
import { AddOnRoute } from '../AddOnRoute';
import { formatByteCount } from '../formatByteCount';
import { useAddOnSite } from '../useAddOnSite';
import { PayloadSheet } from './PayloadSheet';

const FOOTNOTES_BY_RUNTIME = {
    cloud: 'The latest deliveries are kept in your home. Ingle’s cloud passes them on and stores none.',
    gateway: 'Between these entries it also gets each change of these devices as it happens.',
};

const SENT_SHEET_TEXTS = {
    title: 'Exactly what it got',
    note: 'This is everything that was sent. The ids are random and belong to this add-on alone.',
};
const UNCONFIRMED_SHEET_TEXTS = {
    title: 'What it may have got',
    note: 'These are the readings of the latest attempt. If it arrived, it had this add-on’s own random ids.',
};

function DeliveryRow({ delivery: { at, scopes, resourceCount, byteCount, attemptCount, errorCode }, onPress }) {
    const nowMs = useNow();
    const details = joinDetails(
        formatCount(resourceCount, 'device'),
        formatByteCount(byteCount),
        attemptCount > 1 && formatCount(attemptCount, 'attempt'),
    );
    const summary = `${describeScopes(scopes)}\n${details}`;
    return (
        <ListRow
            icon={errorCode ? TriangleAlert : Check}
            color={errorCode ? colors.statusWarning : colors.statusGood}
            title={capitalizeFirst(formatDayAndTime(at, nowMs))}
            subtitle={errorCode ? `${summary}\n${getErrorMessage({ errorCode })}` : summary}
            onPress={onPress}
        />
    );
}

function DeliveryLog({ addOn }) {
    const site = useAddOnSite(addOn.id);
    const payloadSheet = useSheet();
    const params = { deliveryId: payloadSheet.value?.id };
    const query = useHubQuery(site.hubId, 'getAddOnPayload', params, { enabled: payloadSheet.isOpen });
    const deliveries = site.record?.deliveries ?? [];
    const isUnconfirmed = payloadSheet.value?.errorCode === 'ADD_ON_DELIVERY_UNCONFIRMED';

    return (
        <>
            <ListScreen
                header={<PageHeader title="What it was sent" subtitle={addOn.name} />}
                isGrouped
                data={deliveries}
                renderItem={({ item }) => <DeliveryRow delivery={item} onPress={() => payloadSheet.open(item)} />}
                ListHeaderComponent={
                    <>
                        <ConnectionBanner hubId={site.hubId} />
                        <SitePicker target={site} />
                    </>
                }
                ListEmptyComponent={
                    <SnapshotGate>
                        <EmptyState
                            icon={Send}
                            title="Nothing sent yet"
                            message={`Each time ${addOn.name} gets data, an exact copy appears here.`}
                        />
                    </SnapshotGate>
                }
                ListFooterComponent={
                    deliveries.length > 0 ? <Note icon={Info}>{FOOTNOTES_BY_RUNTIME[addOn.runtime]}</Note> : null
                }
            />
            <PayloadSheet
                {...payloadSheet.sheetProps}
                {...(isUnconfirmed ? UNCONFIRMED_SHEET_TEXTS : SENT_SHEET_TEXTS)}
                query={query}
            />
        </>
    );
}

export function DeliveryLogScreen() {
    return <AddOnRoute screen={DeliveryLog} />;
}
