import { getValue } from '@ingle/domain/resources';
import { Button } from '../../../components/Button';
import { Lock } from '../../../components/icons';
import { isWritable } from '../resourceState';
import { SlideToConfirm } from './SlideToConfirm';

/** Unlocking takes a slide and locking a tap. A lock that is jammed or has not reported gets both controls. */
export function LockControl({ resource, command }) {
    const isLocked = getValue(resource, 'lock', 'jammed') ? undefined : getValue(resource, 'lock');
    const pendingValue = command.getPendingValue('lock');
    const isDisabled = Boolean(command.disabledReason) || !isWritable(resource, 'lock');
    const setLocked = (value) => command.sendCommand({ capability: 'lock', value });

    return (
        <>
            {isLocked !== false && (
                <SlideToConfirm
                    label={pendingValue === false ? 'Unlocking…' : 'Slide to unlock'}
                    actionLabel="Unlock"
                    isBusy={pendingValue === false}
                    isDisabled={isDisabled}
                    onConfirm={() => setLocked(false)}
                />
            )}
            {isLocked !== true && (
                <Button
                    label={pendingValue ? 'Locking…' : 'Lock'}
                    icon={Lock}
                    isLoading={pendingValue === true}
                    isDisabled={isDisabled}
                    onPress={() => setLocked(true)}
                />
            )}
        </>
    );
}
