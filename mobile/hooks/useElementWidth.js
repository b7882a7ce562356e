import { useState } from 'react';

/** Returns `[width, onLayout]`. The width is 0 until the element's first layout. */
export function useElementWidth() {
    const [width, setWidth] = useState(0);
    return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
