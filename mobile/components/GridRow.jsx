import { Children } from 'react';
import { Column } from './Column';
import { Row } from './Row';

/** One row of equally wide cells. Empty cells keep the items of an incomplete row at the same width. */
export function GridRow({ columnCount, children }) {
    const items = Children.toArray(children);
    return (
        <Row align="stretch">
            {Array.from({ length: columnCount }, (_, index) => (
                <Column key={items[index]?.key ?? index} isFlexible>
                    {items[index]}
                </Column>
            ))}
        </Row>
    );
}
