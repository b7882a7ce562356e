import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { colors } from '../constants/theme';
import { CircleAlert } from './icons';
import { Note } from './Note';

export function InlineError({ message, style }) {
    // Only a browser announces role="alert" by itself.
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);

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
