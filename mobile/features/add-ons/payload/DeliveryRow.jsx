import { Check, TriangleAlert } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { getErrorMessage } from '../../../utils/errorMessages';
import { capitalizeFirst, formatCount, joinDetails } from '../../../utils/formatText';
import { formatDayAndTime } from '../../../utils/formatTime';
import { describeScopes } from '../addOnAppearance';
import { formatByteCount } from '../formatByteCount';

export function DeliveryRow({ delivery, onPress }) {
    const { at, scopes, resourceCount, updateCount, byteCount, attemptCount, errorCode } = delivery;
    const nowMs = useNow();
    const details = joinDetails(
        updateCount ? formatCount(updateCount, 'update') : formatCount(resourceCount, 'device'),
        formatByteCount(byteCount),
        attemptCount > 1 && formatCount(attemptCount, 'attempt'),
    );
    const summary = `${describeScopes(scopes)}\n${details}`;
    return (
        <ListRow
            icon={errorCode ? TriangleAlert : Check}
            color={errorCode ? colors.statusWarning : colors.statusGood}
            title={capitalizeFirst(formatDayAndTime(at, nowMs))}
            subtitle={errorCode ? `${summary}\n${getErrorMessage({ errorCode })}` : summary}
            onPress={onPress}
        />
    );
}
