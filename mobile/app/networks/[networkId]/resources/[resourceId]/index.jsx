import { useLocalSearchParams } from 'expo-router';
import { ResourceScreen } from '../../../../../features/devices/ResourceScreen';

export default function ResourceRoute() {
    const { resourceId } = useLocalSearchParams();
    return <ResourceScreen resourceId={resourceId} />;
}
