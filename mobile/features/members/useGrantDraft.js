import { grantSchema } from '@ingle/domain/documents';
import { useState } from 'react';

/** Holds the grant being edited. Each access mode keeps its own choices, so trying another mode loses nothing. */
export function useGrantDraft(savedGrant) {
    const [initialGrant] = useState(() => grantSchema.parse(savedGrant));
    const [{ grant, grantsByMode }, setDraft] = useState({ grant: initialGrant, grantsByMode: {} });

    function setGrant(nextGrant) {
        setDraft({ grant: nextGrant, grantsByMode });
    }

    function setAccessMode(accessMode) {
        const { accessWindow, accessExpiresAt } = grant;
        const modeGrant = grantsByMode[accessMode] ?? grantSchema.parse({ accessMode });
        setDraft({
            grant: { ...modeGrant, accessWindow, accessExpiresAt },
            grantsByMode: { ...grantsByMode, [grant.accessMode]: grant },
        });
    }

    const isDirty = JSON.stringify(grant) !== JSON.stringify(initialGrant);
    return { grant, initialGrant, isDirty, setGrant, setAccessMode };
}
