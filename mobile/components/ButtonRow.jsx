import { Children } from 'react';
import { Column } from './Column';
import { Row } from './Row';

/** Lays out buttons side by side, at equal widths. */
export function ButtonRow({ children }) {
    return (
        <Row align="flex-start">
            {Children.toArray(children).map((child) => (
                <Column key={child.key} isFlexible>
                    {child}
                </Column>
            ))}
        </Row>
    );
}
