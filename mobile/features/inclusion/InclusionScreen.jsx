import { getRadioId, RADIO_KINDS } from '@ingle/domain/radios/inclusion';
import { useLocalSearchParams } from 'expo-router';
import { useHubItem } from '../../hooks/useHubItem';
import { SitePicker } from '../add-device/SitePicker';
import { useNewDeviceHub } from '../add-device/useNewDeviceHub';
import { InclusionFlow } from './InclusionFlow';
import { InclusionFrame } from './InclusionFrame';
import { RadioNotReady } from './RadioNotReady';

export function InclusionScreen() {
    const params = useLocalSearchParams();
    const kind = RADIO_KINDS.includes(params.kind) ? params.kind : RADIO_KINDS[0];
    const target = useNewDeviceHub(params.hubId);
    const radio = useHubItem('radios', getRadioId(target.hubId, kind));

    if (radio?.status === 'ready') {
        return <InclusionFlow key={radio.id} radio={radio} target={target} />;
    }
    return (
        <InclusionFrame kind={kind} hubId={target.hubId}>
            <SitePicker target={target} />
            <RadioNotReady kind={kind} radio={radio} target={target} />
        </InclusionFrame>
    );
}
