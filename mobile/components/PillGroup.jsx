import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../constants/theme';
import { Pill } from './Pill';
import { Row } from './Row';

/** A single choice among pills. `layout` is 'wrap', 'fill' (stretched to the row) or 'scroll' (edge to edge). */
export function PillGroup({ label, options, value, onChange, layout = 'wrap', isDisabled }) {
    const pills = (
        <Row role="radiogroup" aria-label={label} gap={spacing.small} isWrapping={layout !== 'scroll'}>
            {options.map((option) => (
                <Pill
                    key={String(option.value)}
                    role="radio"
                    aria-checked={option.value === value}
                    haptic="selection"
                    icon={option.icon}
                    label={option.label}
                    color={option.color}
                    isSelected={option.value === value}
                    isDisabled={isDisabled}
                    onPress={() => onChange(option.value)}
                    style={layout === 'fill' && styles.stretchedPill}
                />
            ))}
        </Row>
    );

    if (layout !== 'scroll') {
        return pills;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}
        >
            {pills}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    stretchedPill: { flexGrow: 1, paddingHorizontal: spacing.small },
    scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
    scrollContent: { paddingHorizontal: spacing.gutter },
});
