import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { RefreshCw, TriangleAlert } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { Screen } from '../../../components/Screen';
import { colors } from '../../../constants/theme';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useHubRequest } from '../../../hooks/useHubRequest';
import { useNow } from '../../../hooks/useNow';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatCount } from '../../../utils/formatText';
import { formatAge } from '../../../utils/formatTime';
import { SitePicker } from '../../add-device/SitePicker';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { AddOnHeader } from '../AddOnHeader';
import { useAddOnSite } from '../useAddOnSite';
import { WaitingState } from '../WaitingState';
import { NoDevicesResult, ResultView } from './ResultView';

/** The screen of any cloud add-on: the last result that the selected hub keeps for it. */
export function ResultScreen({ addOn }) {
    const site = useAddOnSite(addOn.id);
    const { hubId, record, isOffline } = site;
    const nowMs = useNow();
    const sendRequest = useHubRequest();
    const update = useAsyncAction(() => sendRequest(hubId, 'runAddOn', { addOnId: addOn.id }));

    const error = update.isRunning ? null : (update.error ?? (record?.errorCode && { code: record.errorCode }));
    const omittedCount = record?.deliveries.find(({ errorCode }) => !errorCode)?.omittedResourceCount;
    const age = record?.resultAt && `Updated ${formatAge(record.resultAt, nowMs)}`;

    function selectHub(selectedHubId) {
        update.clearError();
        site.selectHub(selectedHubId);
    }

    const header = (
        <AddOnHeader addOn={addOn} subtitle={update.isRunning ? 'Updating…' : age}>
            {Boolean(hubId) && (
                <IconButton
                    icon={RefreshCw}
                    label="Update now"
                    isDisabled={update.isRunning}
                    disabledReason={isOffline ? getErrorMessage({ code: 'HUB_UNREACHABLE' }) : undefined}
                    onPress={update.run}
                />
            )}
        </AddOnHeader>
    );
    return (
        <Screen header={header}>
            <ConnectionBanner hubId={hubId} />
            <SitePicker target={{ ...site, selectHub }} />
            {Boolean(error) && (
                <Banner
                    icon={TriangleAlert}
                    color={colors.statusWarning}
                    isTinted
                    title="Couldn’t update"
                    message={`${getErrorMessage(error)} The rest of your home isn’t affected.`}
                    actionLabel="Retry"
                    onAction={update.run}
                    isActionBelow
                />
            )}
            {!hubId && <NoDevicesResult addOn={addOn} />}
            {Boolean(hubId) && !record?.result && !error && (
                <WaitingState
                    isOffline={isOffline}
                    message="Preparing the first result. Your home needs the internet for this."
                />
            )}
            {record?.result && <ResultView addOn={addOn} result={record.result} />}
            {record?.result && omittedCount > 0 && (
                <Note icon={TriangleAlert} color={colors.statusWarning}>
                    Your home has more data than one delivery holds, so this leaves out{' '}
                    {formatCount(omittedCount, 'device')}.
                </Note>
            )}
        </Screen>
    );
}
