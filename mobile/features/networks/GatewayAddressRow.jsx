import { DEFAULT_GATEWAY_PORT } from '@ingle/protocol/discovery';
import { Wifi } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useLink } from '../../hooks/useLink';
import { useNetworkSession } from '../../hooks/useNetworkSession';
import { useSheet } from '../../hooks/useSheet';
import { AddressSheet } from '../add-device/AddressSheet';
import { formatAddress } from '../add-device/parseAddress';

/** Shows where this phone reaches a gateway locally, and lets any member enter that where multicast is blocked. */
export function GatewayAddressRow({ hubId }) {
    const { connectToAddress } = useNetworkSession();
    const { state, address } = useLink(hubId);
    const sheet = useSheet();
    const isLocal = state === 'local';

    return (
        <>
            <ListRow
                icon={Wifi}
                title="Address on your Wi-Fi"
                subtitle={isLocal ? formatAddress(address) : 'At home? Enter it to connect directly'}
                onPress={isLocal ? undefined : sheet.open}
            />
            <AddressSheet
                {...sheet.sheetProps}
                defaultPort={DEFAULT_GATEWAY_PORT}
                submitLabel="Connect"
                onSubmit={(enteredAddress) => connectToAddress(hubId, enteredAddress)}
            />
        </>
    );
}
