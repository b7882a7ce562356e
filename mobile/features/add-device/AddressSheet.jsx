import * as z from 'zod';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { parseAddress } from './parseAddress';

const MAX_ADDRESS_LENGTH = 300;

function AddressForm({ defaultPort, submitLabel = 'Continue', onSubmit, onClose }) {
    const example = defaultPort ? '192.168.1.20' : '192.168.1.20:7421';
    const addressSchema = z
        .string()
        .transform((text) => parseAddress(text, defaultPort))
        .refine(Boolean, `Enter an address like ${example}.`);
    const { control, submitForm, isSubmitting, submitError } = useSubmitForm({
        schema: z.object({ address: addressSchema }),
        defaultValues: { address: '' },
        async onSubmit({ address }) {
            await onSubmit(address);
            onClose();
        },
    });

    return (
        <>
            <TextField
                autoFocus
                control={control}
                name="address"
                label="Address"
                placeholder={example}
                hint="Your router’s list of connected devices shows it."
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                maxLength={MAX_ADDRESS_LENGTH}
                enterKeyHint="go"
                onSubmitEditing={submitForm}
            />
            <InlineError message={submitError?.message} />
            <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
        </>
    );
}

/** Asks for a host and port, for a network that blocks multicast. The port is optional if `defaultPort` is given. */
export function AddressSheet({ isOpen, onClose, ...formProps }) {
    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title="Enter an address"
            subtitle="Some Wi-Fi networks hide their devices."
        >
            <AddressForm onClose={onClose} {...formProps} />
        </Sheet>
    );
}
