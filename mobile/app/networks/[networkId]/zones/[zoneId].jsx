import { useLocalSearchParams } from 'expo-router';
import { ZoneScreen } from '../../../../features/zones/ZoneScreen';

export default function ZoneRoute() {
    const { zoneId } = useLocalSearchParams();
    return <ZoneScreen zoneId={zoneId} />;
}
