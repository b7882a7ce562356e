import { useLocalSearchParams } from 'expo-router';
import { PlainStack } from '../shell/PlainStack';
import { NetworkProvider } from './NetworkProvider';

export function NetworkLayout() {
    const { networkId } = useLocalSearchParams();
    return (
        <NetworkProvider key={networkId} networkId={networkId}>
            <PlainStack />
        </NetworkProvider>
    );
}
