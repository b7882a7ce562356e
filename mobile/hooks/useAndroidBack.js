import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button and gesture call `onBack` instead of leaving the screen. */
export function useAndroidBack(isEnabled, onBack) {
    const navigation = use(NavigationContext);

    // A screen stays mounted, and so subscribed, while another one covers it.
    const handleBack = useEffectEvent(() => {
        const isFocused = navigation?.isFocused() ?? true;
        if (isFocused) {
            onBack();
        }
        return isFocused;
    });

    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
        return () => subscription.remove();
    }, [isEnabled]);
}
