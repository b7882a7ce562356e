import { PayloadSheet } from './PayloadSheet';

/** Shows the payload of one chat message. `sheet` is a `useSheet()` whose value is that payload. */
export function MessagePayloadSheet({ sheet }) {
    return (
        <PayloadSheet
            {...sheet.sheetProps}
            title="Exactly what it got"
            note="Names in your message became random ids, and words that it doesn’t know were dropped."
            query={{ data: sheet.value }}
        />
    );
}
