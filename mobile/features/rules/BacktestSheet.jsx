import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/Sheet';
import { capitalizeFirst, formatCount } from '../../utils/formatText';
import { formatRelativeDay, formatTime } from '../../utils/formatTime';
import { BacktestCard, listDayFirings } from './BacktestCard';

const MAX_TIMES_PER_DAY = 12;

function formatTimes(times, timeZone) {
    const text = times
        .slice(0, MAX_TIMES_PER_DAY)
        .map((at) => formatTime(at, timeZone))
        .join(', ');
    return times.length > MAX_TIMES_PER_DAY ? `${text} and ${times.length - MAX_TIMES_PER_DAY} more` : text;
}

export function BacktestSheet({ backtest, ...sheetProps }) {
    const { days, firingTimes, timeZone } = backtest;
    const firingDays = days
        .map((day) => ({ ...day, times: listDayFirings(firingTimes, day) }))
        .filter(({ times }) => times.length > 0)
        .reverse();

    return (
        <Sheet {...sheetProps} title="Last 7 days, replayed">
            <BacktestCard backtest={backtest} />
            <ListGroup>
                {firingDays.map(({ startMs, times }) => (
                    <ListRow
                        key={startMs}
                        title={capitalizeFirst(formatRelativeDay(startMs, days.at(-1).startMs, timeZone))}
                        subtitle={formatTimes(times, timeZone)}
                        value={formatCount(times.length, 'run')}
                    />
                ))}
            </ListGroup>
            <Note>
                This replays what your devices reported. Nothing is switched, so it leaves out what the rule itself
                would have changed.
            </Note>
        </Sheet>
    );
}
