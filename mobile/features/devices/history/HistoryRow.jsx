import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { usePreferences } from '../../../hooks/usePreferences';
import { useSession } from '../../../hooks/useSession';
import { describeHistoryEntry } from './historyEntries';

export function HistoryRow({ entry, resource, time }) {
    const { userId } = useSession();
    const { temperatureUnit } = usePreferences();
    return (
        <ListRow
            {...describeHistoryEntry(entry, { resource, userId, temperatureUnit })}
            detail={<Text variant="caption">{time}</Text>}
        />
    );
}
