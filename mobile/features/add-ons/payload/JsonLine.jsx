import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { colors, spacing } from '../../../constants/theme';

const MAX_EXPANDED_LENGTH = 240;
const COLLAPSED_LENGTH = 60;

/** One line of `listJsonLines`. A long series starts collapsed, so that the fields after it can be found. */
export function JsonLine({ line: { depth, key, text } }) {
    const [isCollapsed, setIsCollapsed] = useState(true);
    const isShortened = isCollapsed && text.length > MAX_EXPANDED_LENGTH;
    return (
        <View style={[styles.line, { paddingLeft: depth * spacing.gap }]}>
            <Text variant="caption" color={colors.secondaryText}>
                {key !== undefined && <Text variant="caption" color={colors.accentText}>{`"${key}": `}</Text>}
                {isShortened ? `${text.slice(0, text.lastIndexOf(' ', COLLAPSED_LENGTH))} …` : text}
            </Text>
            {isShortened && <TextLink label="Show every value" onPress={() => setIsCollapsed(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { alignItems: 'flex-start' },
});
