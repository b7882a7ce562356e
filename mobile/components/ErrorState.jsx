import { colors } from '../constants/theme';
import { getErrorMessage } from '../utils/errorMessages';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { TriangleAlert } from './icons';

export function ErrorState({ error, title = 'Couldn’t load this', onRetry, isCompact }) {
    const content = {
        icon: TriangleAlert,
        title,
        message: getErrorMessage(error),
        actionLabel: onRetry && 'Retry',
        onAction: onRetry,
    };
    return isCompact ? <Banner color={colors.statusWarning} {...content} /> : <EmptyState isInactive {...content} />;
}
