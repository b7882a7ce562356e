import { Children } from 'react';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { Column } from './Column';
import { Row } from './Row';

/** Lays out buttons side by side, at equal widths, or with large text one above the other. */
export function ButtonRow({ children }) {
    if (useIsTextLarge()) {
        return <Column>{children}</Column>;
    }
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
