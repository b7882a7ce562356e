import { EmptyState } from '../../../components/EmptyState';
import { Workflow } from '../../../components/icons';
import { useHubs } from '../../../hooks/useHubs';
import { useNetwork } from '../../../hooks/useNetwork';
import { SuggestionList } from '../templates/SuggestionList';

export function NoRules({ onCreate, onSelectSuggestion }) {
    const { isOwner, hasFullAccess, editDisabledReason } = useNetwork();
    const { gateways } = useHubs();

    if (!isOwner) {
        const message = hasFullAccess
            ? 'When they make one, you’ll see what it is doing here.'
            : 'Rules are shown only to people with access to the whole home.';
        return <EmptyState icon={Workflow} isInactive title="The owner sets the rules" message={message} />;
    }
    return (
        <EmptyState
            icon={Workflow}
            title="Let your home do it for you"
            message={
                gateways.length > 0
                    ? 'Rules run on your gateway, even when the internet is down.'
                    : 'Rules run while Ingle is open. Add a gateway to keep them running all the time.'
            }
            actionLabel="Create a rule"
            disabledReason={editDisabledReason}
            onAction={onCreate}
        >
            <SuggestionList onSelect={onSelectSuggestion} />
        </EmptyState>
    );
}
