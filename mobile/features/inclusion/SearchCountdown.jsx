import { SECOND_MS } from '@ingle/domain/durations';
import { clampNumber } from '@ingle/domain/numbers';
import { INCLUSION_DURATION_SECONDS } from '@ingle/domain/radios/inclusion';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column } from '../../components/Column';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';

const UPDATE_INTERVAL_MS = 200;
// The ring does not grow with the text size.
const MAX_FONT_SCALE = 1.2;

export function SearchCountdown({ endsAtMs, instruction }) {
    const remainingSeconds = clampNumber(
        (endsAtMs - useNow(UPDATE_INTERVAL_MS)) / SECOND_MS,
        0,
        INCLUSION_DURATION_SECONDS,
    );
    const wholeSeconds = Math.ceil(remainingSeconds);
    // On a short screen, a smaller ring leaves room for the first device that is found.
    const ringSize = clampNumber(useWindowDimensions().height / 4, 168, 200);

    return (
        <Column gap={spacing.small} align="center" style={styles.countdown}>
            <ProgressRing label="Time left" fraction={remainingSeconds / INCLUSION_DURATION_SECONDS} size={ringSize}>
                <Text variant="displayLarge" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {wholeSeconds}
                </Text>
                <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {wholeSeconds === 1 ? 'second left' : 'seconds left'}
                </Text>
            </ProgressRing>
            <Text role="heading" aria-level={2} variant="title" isCentered style={styles.title}>
                Looking for new devices
            </Text>
            <Text color={colors.mutedText} isCentered style={styles.instruction}>
                {instruction}
            </Text>
        </Column>
    );
}

const styles = StyleSheet.create({
    countdown: { paddingTop: spacing.card, paddingBottom: spacing.tiny },
    instruction: { paddingHorizontal: spacing.gutter },
    title: { marginTop: spacing.gap },
});
