import { History } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { useSheet } from '../../../hooks/useSheet';
import { BacktestSheet } from '../BacktestSheet';
import { formatFiringCount, useBacktest } from '../useBacktest';

/** Says how often the draft would have run in the last 7 days. */
export function BacktestNote({ draft, hubId }) {
    const { data: backtest, error, isAvailable, isOutdated, refetch } = useBacktest(draft, hubId);
    const sheet = useSheet();

    if (!isAvailable) {
        return null;
    }
    if (error) {
        return (
            <Note icon={History} actionLabel="Retry" onAction={refetch}>
                Couldn’t replay last week
            </Note>
        );
    }
    if (!backtest || isOutdated) {
        return <Note icon={History}>Replaying last week…</Note>;
    }
    if (backtest.firingCount === 0) {
        return <Note icon={History}>Would not have run last week</Note>;
    }
    return (
        <>
            <Note icon={History} actionLabel="See when" onAction={sheet.open}>
                Would have run {formatFiringCount(backtest.firingCount)} last week
            </Note>
            <BacktestSheet {...sheet.sheetProps} backtest={backtest} />
        </>
    );
}
