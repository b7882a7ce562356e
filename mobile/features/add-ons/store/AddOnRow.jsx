import { listDataScopes } from '@ingle/domain/add-ons/scopes';
import { router } from 'expo-router';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useNetwork } from '../../../hooks/useNetwork';
import { AddOnIcon } from '../AddOnIcon';
import { summarizeResult } from '../results/summarizeResult';
import { useAddOnSite } from '../useAddOnSite';

/** Returns `{ text, isWarning }` for an installed add-on that has something to report, else undefined. */
function getStatus({ installation }, record) {
    if (!installation) {
        return undefined;
    }
    if (listDataScopes(installation.grantedScopes).length === 0) {
        return { text: 'Paused: it may see nothing' };
    }
    if (record?.errorCode) {
        return { text: 'Couldn’t update', isWarning: true };
    }
    return record?.result ? summarizeResult(record.result) : undefined;
}

export function AddOnRow({ addOn }) {
    const { isOwner, getPath } = useNetwork();
    const status = getStatus(addOn, useAddOnSite(addOn.id).record);
    return (
        <ListRow
            leading={<AddOnIcon addOn={addOn} size={48} />}
            title={addOn.name}
            subtitle={status?.text ?? addOn.tagline}
            subtitleColor={status?.isWarning ? colors.statusWarning : undefined}
            indicator={isOwner && !addOn.installation && <Chip label="Get" />}
            onPress={() => router.push(getPath(`add-on/${addOn.id}`))}
        />
    );
}
