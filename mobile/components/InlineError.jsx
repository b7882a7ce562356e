import { colors } from '../constants/theme';
import { CircleAlert } from './icons';
import { Note } from './Note';

export function InlineError({ message, style }) {
    if (!message) {
        return null;
    }
    return (
        <Note
            accessible
            role="alert"
            icon={CircleAlert}
            color={colors.statusAlert}
            textColor={colors.statusAlert}
            style={style}
        >
            {message}
        </Note>
    );
}
