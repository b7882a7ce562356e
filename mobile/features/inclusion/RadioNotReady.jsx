import { router } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { Hourglass, KeyRound, Lock, Router, Unplug, Usb, WifiOff } from '../../components/icons';
import { SkeletonList } from '../../components/SkeletonList';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { getErrorMessage } from '../../utils/errorMessages';
import { goBack } from '../../utils/navigation';
import { RADIO_APPEARANCES } from './radioAppearance';

function describeAdapterProblem({ kind, status, errorCode }) {
    const { name } = RADIO_APPEARANCES[kind];
    if (status === 'notConfigured') {
        return {
            icon: Usb,
            title: `No ${name} adapter yet`,
            message: `Plug a ${name} USB stick into your gateway, enter its port in the gateway’s settings file, and restart the gateway.`,
        };
    }
    if (status === 'connecting') {
        return { icon: Hourglass, title: `Starting ${name}…`, message: 'The adapter can take half a minute to start.' };
    }
    if (errorCode === 'RADIO_KEYS_MISSING') {
        return { icon: KeyRound, title: `The ${name} keys are missing`, message: getErrorMessage({ code: errorCode }) };
    }
    return {
        icon: Unplug,
        title: `Can’t reach the ${name} adapter`,
        message: 'Check that it’s plugged into your gateway. Ingle keeps trying by itself.',
    };
}

/** Explains why no device can be added. `radio` is undefined until the gateway has sent it. */
export function RadioNotReady({ kind, radio, target }) {
    const { isOwner, getPath } = useNetwork();
    const link = useLink(target.hubId);

    if (!isOwner) {
        return (
            <EmptyState
                icon={Lock}
                isInactive
                title="Only the owner can add devices"
                message="Ask them to add it for you."
                actionLabel="Go back"
                onAction={goBack}
            />
        );
    }
    if (target.gateways.length === 0) {
        return (
            <EmptyState
                icon={Router}
                title="Add a gateway first"
                message={`${RADIO_APPEARANCES[kind].name} devices connect through a gateway in your home.`}
                actionLabel="Add a gateway"
                onAction={() => router.replace(getPath('add-device/gateway'))}
            />
        );
    }
    if (link.state === 'offline') {
        return (
            <EmptyState
                icon={WifiOff}
                isInactive
                title="Your gateway is offline"
                message="You can add devices as soon as this phone reaches it."
            />
        );
    }
    return radio ? (
        <EmptyState isInactive={radio.status !== 'connecting'} {...describeAdapterProblem(radio)} />
    ) : (
        <SkeletonList rowCount={3} />
    );
}
