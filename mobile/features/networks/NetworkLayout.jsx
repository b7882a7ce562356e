import { useLocalSearchParams } from 'expo-router';
import { SceneZoneRecorder } from '../scenes/SceneZoneRecorder';
import { PlainStack } from '../shell/PlainStack';
import { NetworkProvider } from './NetworkProvider';

export function NetworkLayout() {
    const { networkId } = useLocalSearchParams();
    return (
        <NetworkProvider key={networkId} networkId={networkId}>
            <PlainStack />
            <SceneZoneRecorder />
        </NetworkProvider>
    );
}
