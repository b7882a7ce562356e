import { Banner } from '../../components/Banner';
import { Smartphone, TriangleAlert } from '../../components/icons';
import { colors } from '../../constants/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { MOVE_CONSEQUENCES, useDeviceMove } from './useDeviceMove';

const MOVE_LABEL = 'Move them to the gateway';

/** Finishes a move that was interrupted, or that never started because another phone paired the gateway. */
export function MoveDevicesBanner() {
    const { canMove, moveDevices, status, error } = useDeviceMove();
    if (!canMove || status === 'success') {
        return null;
    }
    if (error) {
        return (
            <Banner
                isActionBelow
                isTinted
                icon={TriangleAlert}
                color={colors.statusWarning}
                title="Couldn’t move the devices"
                message={getErrorMessage(error)}
                actionLabel={MOVE_LABEL}
                onAction={moveDevices}
            />
        );
    }
    const isMoving = status === 'pending';
    return (
        <Banner
            isActionBelow
            isTinted
            icon={Smartphone}
            title={isMoving ? 'Moving devices…' : 'Some devices still run on this phone'}
            message={MOVE_CONSEQUENCES}
            actionLabel={isMoving ? undefined : MOVE_LABEL}
            onAction={moveDevices}
        />
    );
}
