import { createPayload } from '@ingle/domain/add-ons/payload';
import { listDataScopes } from '@ingle/domain/add-ons/scopes';
import { useHubQuery } from '../../../hooks/useHubQuery';
import { SitePicker } from '../../add-device/SitePicker';
import { useAddOnSite } from '../useAddOnSite';
import { PayloadSheet } from './PayloadSheet';

function getNote({ runtime }, grantedScopes) {
    if (listDataScopes(grantedScopes).length === 0) {
        return 'With nothing switched on, it gets no devices. Go back and switch something on to see the difference.';
    }
    const messageNote = runtime === 'phone' ? ' It also gets your message, with ids in place of names.' : '';
    return `This preview is not sent to anyone. The ids are random, and each add-on gets different ones.${messageNote}`;
}

/** Shows what `addOn` would receive right now with `grantedScopes`, whether or not it is installed. */
export function PreviewSheet({ addOn, grantedScopes, isOpen, onClose }) {
    const site = useAddOnSite(addOn.id);
    const params = { grantedScopes, history: addOn.history };
    const query = useHubQuery(site.hubId, 'previewAddOnPayload', params, { enabled: isOpen, staleTime: 0 });

    return (
        <PayloadSheet
            isOpen={isOpen}
            onClose={onClose}
            title="Exactly what it gets"
            note={getNote(addOn, grantedScopes)}
            omissionLabel={addOn.runtime === 'cloud' ? undefined : 'It also gets more than this preview can show'}
            query={site.hubId ? query : { data: createPayload({ resources: [] }, { grantedScopes }) }}
        >
            <SitePicker target={site} />
        </PayloadSheet>
    );
}
