import { router } from 'expo-router';
import { CircleUser, House, LayoutList, Settings } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { useNetwork } from '../../hooks/useNetwork';
import { useNetworks } from '../../hooks/useNetworks';

/** Switches to another network, and leads to the settings. */
export function NetworkMenuSheet({ isOpen, onClose }) {
    const { networkId, getPath } = useNetwork();
    const { networks } = useNetworks();

    function closeAndNavigate(navigate, path) {
        onClose();
        navigate(path);
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title="Your networks">
            <ListGroup role="radiogroup" aria-label="Network">
                {networks.map(({ network, membership }) => (
                    <RadioRow
                        key={network.id}
                        icon={House}
                        title={network.name}
                        subtitle={membership.role === 'owner' ? 'Owner' : 'Member'}
                        isSelected={network.id === networkId}
                        onPress={
                            network.id === networkId
                                ? onClose
                                : () => closeAndNavigate(router.replace, `/networks/${network.id}`)
                        }
                    />
                ))}
            </ListGroup>
            <ListGroup>
                <ListRow
                    icon={Settings}
                    isIconPlain
                    title="Network settings"
                    onPress={() => closeAndNavigate(router.push, getPath('settings'))}
                />
                <ListRow
                    icon={CircleUser}
                    isIconPlain
                    title="Account and app settings"
                    onPress={() => closeAndNavigate(router.push, '/settings')}
                />
                <ListRow
                    icon={LayoutList}
                    isIconPlain
                    title="All networks"
                    onPress={() => closeAndNavigate(router.dismissTo, '/')}
                />
            </ListGroup>
        </Sheet>
    );
}
