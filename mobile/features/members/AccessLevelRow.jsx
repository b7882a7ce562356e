import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { colors, spacing } from '../../constants/theme';

const MIN_INLINE_WIDTH = 360;
const LEVEL_OPTIONS = [
    { value: 'none', label: 'None', color: colors.sheetHandle },
    { value: 'view', label: 'View' },
    { value: 'control', label: 'Control' },
];

/** Offers `levels` beside the title, or below it on a narrow screen or with large text. */
export function AccessLevelRow({ levels, level, onChange, isDisabled, ...rowProps }) {
    const { width, fontScale } = useWindowDimensions();
    const isInline = width / fontScale >= MIN_INLINE_WIDTH;
    const levelControl = (
        <SegmentedControl
            label={`Access to ${rowProps.title}`}
            options={LEVEL_OPTIONS.filter(({ value }) => levels.includes(value))}
            value={level}
            onChange={onChange}
            isCompact
            isInline={isInline}
            isDisabled={isDisabled}
        />
    );

    if (isInline) {
        return <ListRow isIconPlain trailing={levelControl} {...rowProps} />;
    }
    return (
        <View style={styles.stacked}>
            <ListRow isIconPlain {...rowProps} />
            {levelControl}
        </View>
    );
}

const styles = StyleSheet.create({
    stacked: { paddingBottom: spacing.gap },
});
