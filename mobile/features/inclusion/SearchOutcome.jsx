import { EmptyState } from '../../components/EmptyState';
import { Check, Hourglass, SearchX, TriangleAlert } from '../../components/icons';

function getOutcome(statuses) {
    if (statuses.length === 0) {
        return {
            icon: SearchX,
            isInactive: true,
            title: 'No new device found',
            message: 'Bring it closer to your gateway, reset it as its manual describes, and try again.',
        };
    }
    if (statuses.includes('ready')) {
        return { icon: Check, title: 'Ready to set up', message: 'Tap Set up to choose a name and a zone.' };
    }
    if (statuses.includes('interviewing')) {
        return {
            icon: Hourglass,
            title: 'Getting to know it',
            message: 'This can take a minute. If it has a battery, keep it awake by pressing its button.',
        };
    }
    return {
        icon: TriangleAlert,
        isInactive: true,
        title: 'It can’t be set up',
        message: 'A device joined, but there is a problem with it.',
    };
}

/** What a search that has ended came to. */
export function SearchOutcome({ nodes }) {
    return <EmptyState {...getOutcome(nodes.map(({ status }) => status))} />;
}
