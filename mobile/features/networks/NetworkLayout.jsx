import { Stack, useLocalSearchParams } from 'expo-router';
import { STACK_SCREEN_OPTIONS } from '../shell/stackOptions';
import { NetworkProvider } from './NetworkProvider';

export function NetworkLayout() {
    const { networkId } = useLocalSearchParams();
    return (
        <NetworkProvider key={networkId} networkId={networkId}>
            <Stack screenOptions={STACK_SCREEN_OPTIONS} />
        </NetworkProvider>
    );
}
