import { formatCode, normalizeCode, pairingCodeSchema } from '@ingle/domain/codes';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { KeyRound } from '../../components/icons';
import { InlineError } from '../../components/InlineError';
import { TextField } from '../../components/TextField';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { CodeScanner } from '../members/CodeScanner';

const MAX_INPUT_LENGTH = 64;
const schema = z.object({ pairingCode: pairingCodeSchema });

/** Asks for a pairing code, typed or scanned. An error that `onSubmit({ pairingCode })` throws is shown inline. */
export function PairingCodeForm({ hint, submitLabel = 'Pair', onSubmit }) {
    const { control, setValue, submitForm, isSubmitting, submitError } = useSubmitForm({
        schema,
        defaultValues: { pairingCode: '' },
        fieldNamesByErrorCode: { WRONG_PAIRING_CODE: 'pairingCode' },
        onSubmit,
    });

    function submitScannedCode(text) {
        setValue('pairingCode', formatCode(normalizeCode(text.slice(0, MAX_INPUT_LENGTH))));
        submitForm();
    }

    return (
        <>
            <TextField
                control={control}
                name="pairingCode"
                label="Pairing code"
                placeholder="XXXX XXXX XXXX XXXX"
                icon={KeyRound}
                hint={hint}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                maxLength={MAX_INPUT_LENGTH}
                enterKeyHint="go"
                onSubmitEditing={submitForm}
            />
            <InlineError message={submitError?.message} />
            <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
            <CodeScanner onScan={submitScannedCode} />
        </>
    );
}
