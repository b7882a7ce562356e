import { getSum } from '@ingle/domain/numbers';
import { Banner } from '../../../components/Banner';
import { ErrorState } from '../../../components/ErrorState';
import { FileSpreadsheet, TriangleAlert } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonList } from '../../../components/SkeletonList';
import { StatCard } from '../../../components/StatCard';
import { colors } from '../../../constants/theme';
import { useHubQuery } from '../../../hooks/useHubQuery';
import { useSheet } from '../../../hooks/useSheet';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatCount } from '../../../utils/formatText';
import { formatLocalDate } from '../../../utils/formatTime';
import { SitePicker } from '../../add-device/SitePicker';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { AddOnEmptyState } from '../AddOnEmptyState';
import { AddOnHeader } from '../AddOnHeader';
import { formatByteCount } from '../formatByteCount';
import { useAddOnSite } from '../useAddOnSite';
import { WaitingState } from '../WaitingState';
import { ArchiveFileSheet } from './ArchiveFileSheet';

function ArchiveTotals({ files }) {
    return (
        <>
            <Row align="stretch">
                <StatCard label="Saved" value={formatCount(files.length, 'day')} />
                <StatCard
                    label="On the gateway"
                    value={formatByteCount(getSum(files.map(({ byteCount }) => byteCount)))}
                />
            </Row>
            <SectionHeader title="Daily files" />
        </>
    );
}

export function ArchiveScreen({ addOn }) {
    const site = useAddOnSite(addOn.id);
    const { hubId, record, isOffline } = site;
    // The record shows that the installation has reached the gateway.
    const { data, error, refetch } = useHubQuery(record && hubId, 'listArchiveFiles', {});
    const fileSheet = useSheet();
    const files = data?.files ?? [];

    function renderPlaceholder() {
        if (!record) {
            return (
                <WaitingState
                    isOffline={isOffline}
                    message="Waiting for the gateway. It needs the internet to receive a new add-on."
                />
            );
        }
        if (!data) {
            return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={6} />;
        }
        return (
            <AddOnEmptyState
                addOn={addOn}
                title="No days saved yet"
                message="Just after midnight, the readings of the day before are saved here as one file."
            />
        );
    }

    const renderFile = ({ item: file }) => (
        <ListRow
            icon={FileSpreadsheet}
            color={colors.coolAccent}
            title={formatLocalDate(file.date)}
            subtitle={`${file.date}.csv`}
            value={formatByteCount(file.byteCount)}
            onPress={() => fileSheet.open(file)}
        />
    );

    const listHeader = (
        <>
            <ConnectionBanner hubId={hubId} />
            <SitePicker target={site} />
            {Boolean(data?.errorCode) && (
                <Banner
                    icon={TriangleAlert}
                    color={colors.statusWarning}
                    isTinted
                    title="Some days are missing"
                    message={getErrorMessage(data)}
                    actionLabel="Retry"
                    onAction={refetch}
                    isActionBelow
                />
            )}
            {files.length > 0 && <ArchiveTotals files={files} />}
        </>
    );
    return (
        <>
            <ListScreen
                header={<AddOnHeader addOn={addOn} subtitle="Kept on your gateway" />}
                isGrouped
                data={files}
                keyExtractor={({ date }) => date}
                renderItem={renderFile}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={renderPlaceholder()}
            />
            {fileSheet.value && <ArchiveFileSheet {...fileSheet.sheetProps} hubId={hubId} file={fileSheet.value} />}
        </>
    );
}
