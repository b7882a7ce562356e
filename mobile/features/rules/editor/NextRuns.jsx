import { listOccurrences } from '@ingle/domain/rules/schedule';
import { Chip } from '../../../components/Chip';
import { TriangleAlert } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { colors, spacing } from '../../../constants/theme';
import { joinDetails } from '../../../utils/formatText';
import { formatDate, formatTime, formatWallTime } from '../../../utils/formatTime';

const RUN_COUNT = 3;

export function NextRuns({ schedule, home }) {
    const { nowMs, timeZone, coordinates } = home;
    const occurrences = listOccurrences(schedule, { afterMs: nowMs, limit: RUN_COUNT }, { timeZone, coordinates });

    /** The time is shown where the sun or a DST gap decides it. */
    function formatOccurrence(at) {
        const time = formatTime(at, timeZone);
        return joinDetails(
            formatDate(at, timeZone),
            (schedule.sunEvent || time !== formatWallTime(schedule.time)) && time,
        );
    }

    return (
        <>
            <SectionHeader title="Next runs" />
            {occurrences.length === 0 ? (
                <Note icon={TriangleAlert} color={colors.statusWarning}>
                    {schedule.sunEvent && !coordinates
                        ? 'It can’t run until the location is set.'
                        : 'With these days and dates it won’t run again.'}
                </Note>
            ) : (
                <Row gap={spacing.small} isWrapping>
                    {occurrences.map(({ at }) => (
                        <Chip key={at} label={formatOccurrence(at)} />
                    ))}
                </Row>
            )}
        </>
    );
}
