import { useLocalSearchParams } from 'expo-router';
import { ResourceHistoryScreen } from '../../../../../features/devices/history/ResourceHistoryScreen';

export default function ResourceHistoryRoute() {
    const { resourceId } = useLocalSearchParams();
    return <ResourceHistoryScreen resourceId={resourceId} />;
}
