import { router } from 'expo-router';
import { Chip } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../constants/theme';
import { useHubItems } from '../../hooks/useHubItems';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { describeDeviceCount } from '../zones/describeHome';
import { RADIO_APPEARANCES } from './radioAppearance';

const STATUS_CHIPS = {
    ready: { label: 'Ready', color: colors.statusGood },
    connecting: { label: 'Starting', color: colors.statusInfo },
    unavailable: { label: 'Offline', color: colors.statusAlert },
};

function describeRadio({ status, errorCode, deviceCount, nodes }) {
    if (status === 'notConfigured') {
        return 'No adapter set up';
    }
    if (status === 'unavailable') {
        return errorCode === 'RADIO_KEYS_MISSING' ? 'Its keys are missing' : 'Check its adapter';
    }
    return nodes.length > 0 ? `${nodes.length} not set up` : describeDeviceCount(deviceCount);
}

/** The state of a gateway's radios. Only the owner receives it. */
export function RadioStatusRows({ hubId }) {
    const { getPath } = useNetwork();
    const isOffline = useLink(hubId).state === 'offline';
    const radios = useHubItems('radios').filter((radio) => radio.hubId === hubId);
    if (radios.length === 0) {
        return null;
    }

    function renderRow(radio) {
        const { name, icon, color } = RADIO_APPEARANCES[radio.kind];
        const chipProps = isOffline ? undefined : STATUS_CHIPS[radio.status];
        return (
            <ListRow
                key={radio.id}
                icon={icon}
                color={radio.status === 'notConfigured' ? colors.mutedText : color}
                title={name}
                subtitle={describeRadio(radio)}
                detail={chipProps && <Chip {...chipProps} />}
                hasChevron
                onPress={() => router.push(getPath(`add-device/radio?kind=${radio.kind}&hubId=${hubId}`))}
            />
        );
    }

    return (
        <>
            <SectionHeader title="Radios" />
            <ListGroup>{radios.map(renderRow)}</ListGroup>
        </>
    );
}
