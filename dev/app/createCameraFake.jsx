import { Text } from '@ingle/mobile/components/Text';
import { colors, spacing } from '@ingle/mobile/constants/theme';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createPermissionFake } from './createPermissionFake';

/** `scanCode(text)` shows a QR code to the mounted scanner. */
export function createCameraFake(initialPermission) {
    const { store, requestPermission, controls } = createPermissionFake(initialPermission);
    const scanListeners = new Set();

    function usePermission() {
        return { status: useStore(store, (state) => state.status), requestPermission };
    }

    function QrScanner({ onScan, style }) {
        useEffect(() => {
            scanListeners.add(onScan);
            return () => scanListeners.delete(onScan);
        }, [onScan]);

        return (
            <View style={[styles.viewfinder, style]}>
                <Text variant="caption" isCentered>
                    No camera in the preview
                </Text>
            </View>
        );
    }

    return {
        ...controls,
        usePermission,
        QrScanner,
        scanCode: (text) => scanListeners.forEach((listener) => listener(text)),
    };
}

const styles = StyleSheet.create({
    viewfinder: { justifyContent: 'center', padding: spacing.card, backgroundColor: colors.elevatedBackground },
});
