import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { getRuleSentence } from './wording/describeRule';

const EMPHASIS_COLORS = { name: colors.primaryText, value: colors.accentText };

export function RuleSentenceCard({ rule, home }) {
    return (
        <Card tint={colors.accentFill} glow={colors.accentFill}>
            <Text variant="bodyLarge" color={colors.secondaryText} aria-live="polite">
                {getRuleSentence(rule, home).map((part, index) =>
                    part.emphasis ? (
                        <Text key={index} variant="bodyLarge" weight="semiBold" color={EMPHASIS_COLORS[part.emphasis]}>
                            {part.text}
                        </Text>
                    ) : (
                        part
                    ),
                )}
            </Text>
        </Card>
    );
}
