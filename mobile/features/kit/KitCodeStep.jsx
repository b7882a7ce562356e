import { Cpu } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useHubRequest } from '../../hooks/useHubRequest';
import { PairingCodeForm } from '../add-device/PairingCodeForm';
import { formatAddress } from '../add-device/parseAddress';

/** `onPaired` receives the answer of `pairKitDevice`, with the `address` and the `hubId` that it applies to. */
export function KitCodeStep({ address, target, onPaired }) {
    const sendRequest = useHubRequest();

    async function pairDevice({ pairingCode }) {
        const hubId = await target.ensureHub();
        const device = await sendRequest(hubId, 'pairKitDevice', { address, pairingCode });
        onPaired({ ...device, address, hubId });
    }

    return (
        <>
            <ListGroup>
                <ListRow
                    icon={Cpu}
                    color={colors.coolAccent}
                    title="New kit device"
                    subtitle={formatAddress(address)}
                />
            </ListGroup>
            <PairingCodeForm
                hint="It’s on the label, or shown when the device starts."
                submitLabel="Pair device"
                onSubmit={pairDevice}
            />
        </>
    );
}
