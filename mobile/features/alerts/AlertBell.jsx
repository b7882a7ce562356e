import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Bell } from '../../components/icons';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../constants/theme';
import { useNetwork } from '../../hooks/useNetwork';
import { useAlerts } from './useAlerts';

const MAX_SHOWN_COUNT = 9;
const BADGE_SIZE = 18;

export function AlertBell() {
    const { getPath } = useNetwork();
    const unreadCount = useAlerts().filter(({ isRead }) => !isRead).length;

    return (
        <View>
            <IconButton
                icon={Bell}
                label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
                onPress={() => router.push(getPath('alerts'))}
            />
            {unreadCount > 0 && (
                <View aria-hidden style={styles.badge}>
                    <Text variant="labelSmall" weight="bold" color={colors.onFillText} maxFontSizeMultiplier={1.2}>
                        {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: -2,
        right: -2,
        minWidth: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.tiny,
        borderRadius: radii.round,
        backgroundColor: colors.statusAlert,
        pointerEvents: 'none',
    },
});
