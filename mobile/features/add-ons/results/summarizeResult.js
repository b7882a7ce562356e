import { formatEnergy, formatPower } from '../../../utils/formatNumber';
import { formatCount } from '../../../utils/formatText';

const SUMMARIES_BY_KIND = {
    tooLittleHistory: () => ({ text: 'Still collecting history' }),
    notes: ({ notes: [note] }) => note && { text: note.title },
    energyReport: ({ weekKwh, standbyW }) => ({
        text: `${formatEnergy(weekKwh)} in 7 days · ${formatPower(standbyW)} standby`,
    }),
    anomalies: ({ anomalies: { length } }) =>
        length > 0 ? { text: formatCount(length, 'unusual reading'), isWarning: true } : { text: 'Nothing unusual' },
    routines: ({ routines: { length } }) => ({
        text: length > 0 ? formatCount(length, 'routine found', 'routines found') : 'No routines yet',
    }),
};

/** Returns `{ text, isWarning }`, a result in one line, or undefined where it says nothing about the home. */
export function summarizeResult(result) {
    return SUMMARIES_BY_KIND[result.kind]?.(result);
}
