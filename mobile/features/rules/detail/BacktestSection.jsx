import { ErrorState } from '../../../components/ErrorState';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { useSheet } from '../../../hooks/useSheet';
import { BacktestCard } from '../BacktestCard';
import { BacktestSheet } from '../BacktestSheet';
import { useBacktest } from '../useBacktest';

export function BacktestSection({ rule, hubId }) {
    const { data: backtest, error, isAvailable, refetch } = useBacktest(rule, hubId);
    const sheet = useSheet();
    if (!isAvailable) {
        return null;
    }
    const placeholder = error ? (
        <ErrorState isCompact error={error} title="Couldn’t replay last week" onRetry={refetch} />
    ) : (
        <Skeleton height={124} />
    );

    return (
        <>
            <SectionHeader title="Last 7 days, replayed" />
            {backtest ? <BacktestCard backtest={backtest} onPress={sheet.open} /> : placeholder}
            {backtest && <BacktestSheet {...sheet.sheetProps} backtest={backtest} />}
        </>
    );
}
