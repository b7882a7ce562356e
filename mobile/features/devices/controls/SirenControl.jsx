import { getValue } from '@ingle/domain/resources';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Volume2, VolumeX } from '../../../components/icons';
import { useSheet } from '../../../hooks/useSheet';
import { isWritable } from '../resourceState';

export function SirenControl({ resource, command }) {
    const confirmation = useSheet();
    const setSounding = (value) => command.sendCommand({ capability: 'siren', value });
    const buttonProps = {
        isLoading: command.getPendingValue('siren') !== undefined,
        isDisabled: Boolean(command.disabledReason) || !isWritable(resource, 'siren'),
    };

    return (
        <>
            {getValue(resource, 'siren') ? (
                <Button label="Silence" icon={VolumeX} onPress={() => setSounding(false)} {...buttonProps} />
            ) : (
                <Button
                    label="Sound the siren"
                    icon={Volume2}
                    variant="secondary"
                    onPress={confirmation.open}
                    {...buttonProps}
                />
            )}
            <ConfirmSheet
                {...confirmation.sheetProps}
                title={`Sound ${resource.name}?`}
                message="It is very loud. You can silence it from this screen."
                confirmLabel="Sound now"
                isDestructive
                onConfirm={() => setSounding(true)}
            />
        </>
    );
}
