import { DEFAULT_DEVICE_PORT } from '@ingle/domain/kit/messages';
import { EmptyState } from '../../components/EmptyState';
import { Cpu } from '../../components/icons';
import { DiscoveryList } from '../add-device/DiscoveryList';
import { SitePicker } from '../add-device/SitePicker';
import { NoGatewayNote } from '../networks/NoGatewayNote';

export function KitFindStep({ target, isLimitReached, disabledReason, onSelect }) {
    const instruction = isLimitReached
        ? 'If you’ve reset one of this network’s kit devices, you can still pair it again here.'
        : 'Switch it on and connect it to your router. It will show up here in a few seconds.';

    return (
        <>
            <EmptyState
                icon={Cpu}
                isInactive={isLimitReached || Boolean(disabledReason)}
                title={disabledReason ? 'Can’t add a device now' : 'Find your device'}
                message={disabledReason ?? instruction}
            />
            <SitePicker target={target} />
            <DiscoveryList
                isHidden={Boolean(disabledReason)}
                serviceRole="device"
                icon={Cpu}
                title="New kit device"
                defaultPort={DEFAULT_DEVICE_PORT}
                onSelect={onSelect}
            />
            {!disabledReason && target.gateways.length === 0 && <NoGatewayNote />}
        </>
    );
}
