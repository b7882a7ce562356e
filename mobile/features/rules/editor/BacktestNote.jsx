import { History } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { useSheet } from '../../../hooks/useSheet';
import { capitalizeFirst } from '../../../utils/formatText';
import { BacktestSheet } from '../BacktestSheet';
import { useBacktest } from '../useBacktest';
import { describeBacktest } from '../wording/describeBacktest';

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
    return (
        <>
            <Note icon={History} actionLabel={backtest.firingCount > 0 ? 'See when' : undefined} onAction={sheet.open}>
                {capitalizeFirst(describeBacktest(backtest))} last week
            </Note>
            <BacktestSheet {...sheet.sheetProps} backtest={backtest} />
        </>
    );
}
