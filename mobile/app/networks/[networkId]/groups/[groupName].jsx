import { useLocalSearchParams } from 'expo-router';
import { GroupScreen } from '../../../../features/zones/GroupScreen';

export default function GroupRoute() {
    const { groupName, zoneId } = useLocalSearchParams();
    return <GroupScreen groupName={groupName} zoneId={zoneId} />;
}
