import { securityPinSchema } from '@ingle/domain/radios/inclusion';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { QrCode } from '../../components/icons';
import { InlineError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { colors, sizes, spacing } from '../../constants/theme';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { showErrorToast } from '../../utils/toast';
import { useRadioRequest } from './useRadioRequest';

const schema = z.object({ pin: securityPinSchema });

/** Asks for the S2 PIN of a joining Z-Wave node, beside a drawing of the label that carries it. */
export function SecurityPinStep({ radio }) {
    const sendRadioRequest = useRadioRequest(radio);
    const submitPin = ({ pin }) => sendRadioRequest('submitSecurityPin', { pin });
    const { control, submitForm, isSubmitting, submitError } = useSubmitForm({
        schema,
        defaultValues: { pin: '' },
        onSubmit: submitPin,
    });

    return (
        <>
            <Column gap={spacing.small} style={styles.introduction}>
                <Text role="heading" aria-level={2} variant="title">
                    Enter the device’s PIN
                </Text>
                <Text color={colors.mutedText}>
                    It is the underlined start of the long code on its label or box. Check that the rest matches.
                </Text>
            </Column>
            <Card glow={colors.accentFill}>
                <Row gap={spacing.card}>
                    <QrCode size={sizes.control} strokeWidth={1.5} color={colors.secondaryText} />
                    <Column gap={spacing.tiny} isFlexible>
                        <Text variant="overline">Z-Wave DSK</Text>
                        <Text>
                            <Text weight="bold" color={colors.accentText} style={styles.pin}>
                                XXXXX
                            </Text>
                            {radio.pinRequest.dsk}
                        </Text>
                    </Column>
                </Row>
            </Card>
            <TextField
                control={control}
                name="pin"
                label="PIN"
                placeholder="5 digits"
                inputMode="numeric"
                autoComplete="off"
                autoFocus
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
            <InlineError message={submitError?.message} />
            <Button label="Confirm PIN" isLoading={isSubmitting} onPress={submitForm} />
            <Button
                label="This isn’t my device"
                variant="text"
                onPress={() => submitPin({ pin: null }).catch(showErrorToast)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    introduction: { paddingVertical: spacing.small },
    pin: { textDecorationLine: 'underline' },
});
