import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useSheet } from '../../hooks/useSheet';
import { LocalNetworkBanner } from '../networks/LocalNetworkBanner';
import { AddressSheet } from './AddressSheet';
import { formatAddress } from './parseAddress';

function ServiceList({ serviceRole, icon, title, onSelect, onEnterAddress }) {
    const { connectivity } = useAccount();
    const { discoveredServices, isPermissionDenied } = useStore(connectivity.store);

    useEffect(() => connectivity.retainDiscovery(), [connectivity]);

    if (isPermissionDenied) {
        return <LocalNetworkBanner consequence="Ingle can’t look for gateways or devices on your Wi-Fi." />;
    }
    const services = discoveredServices.filter(({ role, isPaired }) => role === serviceRole && !isPaired);
    return (
        <>
            <SectionHeader title="On your Wi-Fi" />
            <ListGroup>
                {services.map(({ id, host, port }) => (
                    <ListRow
                        key={id}
                        icon={icon}
                        color={colors.coolAccent}
                        title={title}
                        subtitle={formatAddress({ host, port })}
                        onPress={() => onSelect({ id, host, port })}
                    />
                ))}
                <ListRow
                    leading={<IconCircle color={colors.mutedText} isLoading />}
                    title={services.length > 0 ? 'Looking for more…' : 'Looking…'}
                    subtitle="Keep this phone on the same Wi-Fi"
                />
            </ListGroup>
            <Button variant="text" label="Enter an address instead" onPress={onEnterAddress} />
        </>
    );
}

/**
 * Lists the unpaired services of `serviceRole` and offers manual entry. `onSelect` receives `{ host, port, id? }`.
 * `isHidden` hides the list, but keeps an address that is being typed.
 */
export function DiscoveryList({ isHidden, defaultPort, onSelect, ...listProps }) {
    const addressSheet = useSheet();

    return (
        <>
            {!isHidden && <ServiceList {...listProps} onSelect={onSelect} onEnterAddress={addressSheet.open} />}
            <AddressSheet {...addressSheet.sheetProps} defaultPort={defaultPort} onSubmit={onSelect} />
        </>
    );
}
