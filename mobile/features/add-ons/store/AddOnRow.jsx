import { router } from 'expo-router';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useHubItems } from '../../../hooks/useHubItems';
import { useHubs } from '../../../hooks/useHubs';
import { useNetwork } from '../../../hooks/useNetwork';
import { AddOnIcon } from '../AddOnIcon';
import { getAddOnStatus } from './getAddOnStatus';

export function AddOnRow({ addOn }) {
    const { isOwner, getPath } = useNetwork();
    const status = getAddOnStatus(addOn, useHubItems('addOnRecords'), useHubs().gateways);
    return (
        <ListRow
            leading={<AddOnIcon addOn={addOn} size={48} />}
            title={addOn.name}
            subtitle={status?.text ?? addOn.tagline}
            subtitleColor={status?.isWarning ? colors.statusWarning : undefined}
            detail={isOwner && !addOn.installation && <Chip label="Get" />}
            onPress={() => router.push(getPath(`add-on/${addOn.id}`))}
        />
    );
}
