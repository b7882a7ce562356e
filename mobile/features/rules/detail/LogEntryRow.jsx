import { Ban, CalendarX, Check, RotateCcw, SkipForward, X } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { colors } from '../../../constants/theme';
import { formatTimestamp } from '../../../utils/formatTime';
import { describeLogEntry } from '../wording/describeLogEntry';

const APPEARANCES_BY_KIND = {
    fired: { icon: Check, color: colors.statusGood },
    failed: { icon: X, color: colors.statusAlert },
    skipped: { icon: SkipForward, color: colors.mutedText },
    cancelled: { icon: Ban, color: colors.mutedText },
    missed: { icon: CalendarX, color: colors.statusWarning },
    durationReset: { icon: RotateCcw, color: colors.mutedText },
};

export function LogEntryRow({ entry, home, onPress }) {
    const { kind, title, detail } = describeLogEntry(entry, home);
    const time = <Text variant="caption">{formatTimestamp(entry.at, home.nowMs, home.timeZone)}</Text>;

    return <ListRow {...APPEARANCES_BY_KIND[kind]} title={title} subtitle={detail} detail={time} onPress={onPress} />;
}
