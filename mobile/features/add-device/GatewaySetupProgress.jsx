import { router } from 'expo-router';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { Check, Router, TriangleAlert } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useHubs } from '../../hooks/useHubs';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { isConnected } from '../../services/links/linkStatus';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount, joinDetails } from '../../utils/formatText';
import { useDeviceMove } from './useDeviceMove';

const ICON_PROPS_BY_STATUS = {
    idle: { color: colors.mutedText, isLoading: true },
    pending: { color: colors.mutedText, isLoading: true },
    success: { color: colors.statusGood, icon: Check },
    error: { color: colors.statusWarning, icon: TriangleAlert },
};

function StepRow({ status, ...rowProps }) {
    return <ListRow leading={<IconCircle {...ICON_PROPS_BY_STATUS[status]} />} {...rowProps} />;
}

function describeMove({ result, error }) {
    if (!result) {
        return error ? getErrorMessage(error) : 'Scenes and rules come along';
    }
    const { movedCount, unpairedCount } = result;
    return joinDetails(
        `${formatCount(movedCount, 'device')} moved`,
        unpairedCount > 0 && `${formatCount(unpairedCount, 'kit device')} to pair again`,
    );
}

/** Follows a gateway from its registration to its first session, and then moves this phone's devices to it. */
export function GatewaySetupProgress({ hubId }) {
    const { network, getPath } = useNetwork();
    const { embeddedHub } = useHubs();
    const link = useLink(hubId);
    const move = useDeviceMove();
    const { canMove, moveDevices, status: moveStatus } = move;
    const hasMoveStep = moveStatus !== 'idle' || Boolean(embeddedHub && isConnected(embeddedHub.link));
    const isReady = isConnected(link) && (!hasMoveStep || moveStatus === 'success');

    useEffect(() => {
        if (canMove && moveStatus === 'idle') {
            moveDevices();
        }
    }, [canMove, moveStatus, moveDevices]);

    return (
        <EmptyState
            icon={isReady ? Check : Router}
            title={isReady ? 'Your gateway is ready' : 'Setting up your gateway'}
            message={
                isReady
                    ? 'It runs your devices and rules, even when the internet is down.'
                    : 'It needs the internet this once, to learn who may use it.'
            }
        >
            <ListGroup>
                <StepRow status="success" title="Paired" subtitle={`Part of ${network.name}`} />
                <StepRow
                    status={isConnected(link) ? 'success' : 'pending'}
                    title={isConnected(link) ? 'Connected' : 'Connecting…'}
                    subtitle={
                        link.state === 'offline'
                            ? 'Still trying. Check that the gateway is online.'
                            : 'Encrypted end to end'
                    }
                />
                {hasMoveStep && (
                    <StepRow
                        status={moveStatus}
                        title="Devices from this phone"
                        subtitle={describeMove(move)}
                        actionLabel={moveStatus === 'error' ? 'Retry' : undefined}
                        onAction={moveDevices}
                    />
                )}
            </ListGroup>
            {isReady && <Button label="Add a device" onPress={() => router.dismissTo(getPath('add-device'))} />}
            <Button
                variant="secondary"
                label={isReady ? 'Done' : 'Finish later'}
                onPress={() => router.dismissTo(getPath())}
            />
        </EmptyState>
    );
}
