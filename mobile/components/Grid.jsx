import { Children } from 'react';
import { useColumnCount } from '../hooks/useColumnCount';
import { splitIntoChunks } from '../utils/arrays';
import { Column } from './Column';
import { GridRow } from './GridRow';

export function Grid({ minItemWidth, style, children }) {
    const columnCount = useColumnCount(minItemWidth);
    return (
        <Column style={style}>
            {splitIntoChunks(Children.toArray(children), columnCount).map((items, rowIndex) => (
                <GridRow key={rowIndex} columnCount={columnCount}>
                    {items}
                </GridRow>
            ))}
        </Column>
    );
}
