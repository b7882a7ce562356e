import { Check, Hourglass, Minus, TriangleAlert } from '../../../components/icons';
import { colors } from '../../../constants/theme';

/** The `ListRow` props that show each result of a condition. */
export const CONDITION_RESULT_PROPS = {
    true: { icon: Check, color: colors.statusGood, value: 'Met' },
    false: { icon: Minus, color: colors.mutedText, value: 'Not met' },
    counting: { icon: Hourglass, color: colors.coolAccent, value: 'Counting' },
    unknown: { icon: TriangleAlert, color: colors.statusWarning, value: 'Unknown' },
};
