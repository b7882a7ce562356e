import { Banner } from '../../components/Banner';
import { Smartphone } from '../../components/icons';
import { getErrorMessage } from '../../utils/errorMessages';
import { MOVE_CONSEQUENCES, useDeviceMove } from './useDeviceMove';

/** Finishes a move that was interrupted, or that never started because another phone paired the gateway. */
export function MoveDevicesBanner() {
    const { canMove, moveDevices, status, error } = useDeviceMove();
    if (!canMove || status === 'success') {
        return null;
    }
    const isMoving = status === 'pending';
    return (
        <Banner
            isActionBelow
            isTinted
            icon={Smartphone}
            title={isMoving ? 'Moving devices…' : 'Some devices still run on this phone'}
            message={error ? getErrorMessage(error) : MOVE_CONSEQUENCES}
            actionLabel={isMoving ? undefined : 'Move them to the gateway'}
            onAction={moveDevices}
        />
    );
}
