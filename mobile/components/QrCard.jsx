import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radii, spacing } from '../constants/theme';
import { Column } from './Column';
import { Text } from './Text';

/** A QR code above `caption`, the same code as text. */
export function QrCard({ value, label, caption }) {
    return (
        <Column align="center">
            <View accessible role="img" aria-label={label} style={styles.card}>
                <QRCode value={value} size={168} color={colors.qrForeground} backgroundColor={colors.qrBackground} />
            </View>
            {Boolean(caption) && (
                <Text variant="headline" selectable isCentered style={styles.caption}>
                    {caption}
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.gutter, borderRadius: radii.card, backgroundColor: colors.qrBackground },
    caption: { letterSpacing: 1 },
});
