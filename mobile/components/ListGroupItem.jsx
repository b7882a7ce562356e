import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { Divider } from './Divider';
import { useSurfaceColor } from './SheetContext';

/** One row's part of a `ListGroup` card, for virtualized lists, whose rows have no common parent. */
export function ListGroupItem({ isFirst, isLast, children }) {
    const backgroundColor = useSurfaceColor();
    return (
        <View style={[styles.item, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    item: { paddingHorizontal: spacing.card, borderColor: colors.cardBorder, borderLeftWidth: 1, borderRightWidth: 1 },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
