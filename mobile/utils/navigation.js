import { router } from 'expo-router';

/** Goes back, or to the network list when a link opened the current screen. */
export function goBack() {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}
