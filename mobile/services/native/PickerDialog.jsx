import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../constants/theme';

const TITLES = { time: 'Choose a time', date: 'Choose a date' };

/** The frame for a picker that has no dialog of its own. It is a native modal, so it also covers an open sheet. */
export function PickerDialog({ mode, isConfirmDisabled, onConfirm, onDismiss, children }) {
    const insets = useSafeAreaInsets();
    return (
        <Modal transparent animationType="fade" aria-label={TITLES[mode]} onRequestClose={onDismiss}>
            <View style={styles.backdrop}>
                <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
                <View style={[styles.dialog, { paddingBottom: insets.bottom + spacing.gutter }]}>
                    <Text variant="title" role="heading" isCentered>
                        {TITLES[mode]}
                    </Text>
                    <View style={styles.picker}>{children}</View>
                    <ButtonRow>
                        <Button label="Cancel" variant="secondary" onPress={onDismiss} />
                        <Button label="Done" isDisabled={isConfirmDisabled} onPress={onConfirm} />
                    </ButtonRow>
                </View>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
    dialog: {
        width: '100%',
        maxWidth: 480,
        gap: spacing.gutter,
        padding: spacing.gutter,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.cardBackground,
    },
    picker: { alignItems: 'center' },
});
