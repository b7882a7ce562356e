import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { Column } from './Column';

/** Lays out buttons side by side, at equal widths, or with large text one above the other. */
export function ButtonRow({ children }) {
    const isSideBySide = !useIsTextLarge();

    return (
        <Column style={isSideBySide && styles.row}>
            {Children.toArray(children).map((child) => (
                <Column key={child.key} isFlexible={isSideBySide}>
                    {child}
                </Column>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start' },
});
