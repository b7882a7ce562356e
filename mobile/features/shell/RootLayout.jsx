import { useFonts } from 'expo-font';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { hideAsync as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { ToastHost } from '../../components/ToastHost';
import { FONT_ASSETS } from '../../constants/fonts';
import { colors } from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './RootNavigator';

const MIN_TABLET_WIDTH = 600;

preventAutoHideAsync();

function lockPhoneOrientation() {
    const { width, height } = Dimensions.get('screen');
    if (Math.min(width, height) < MIN_TABLET_WIDTH) {
        // Where the system refuses the lock, the screens also work in landscape.
        lockAsync(OrientationLock.PORTRAIT_UP).catch(() => {});
    }
}

/** Keeps the splash screen up until the fonts and the cache are loaded, so the first frame already has content. */
export function RootLayout() {
    const { sessionManager } = useServices();
    const { isStarted, account, error } = useStore(sessionManager.store);
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isReady = isStarted && (areFontsLoaded || Boolean(fontError));

    useEffect(() => {
        lockPhoneOrientation();
        sessionManager.start();
    }, [sessionManager]);

    useEffect(() => {
        if (isReady) {
            hideSplashScreen();
        }
    }, [isReady]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            {error ? <CrashScreen retry={sessionManager.start} /> : isReady && <RootNavigator account={account} />}
            <ToastHost />
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.screenBackground },
});
