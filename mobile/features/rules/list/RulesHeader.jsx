import { IconButton } from '../../../components/IconButton';
import { Plus, Search, X } from '../../../components/icons';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabHeader } from '../../../components/TabHeader';
import { useHubs } from '../../../hooks/useHubs';
import { useNetwork } from '../../../hooks/useNetwork';
import { joinDetails } from '../../../utils/formatText';
import { ConnectionBanner } from '../../networks/ConnectionBanner';

const VIEW_OPTIONS = [
    { value: 'rules', label: 'All rules' },
    { value: 'upcoming', label: 'Coming up' },
];

/** `view` is 'rules', 'upcoming' or 'search'. `hasViews` is false while there is nothing to list. */
export function RulesHeader({ hasRules, hasViews, view, onViewChange, onQueryChange, onAdd }) {
    const { network, isOwner, editDisabledReason } = useNetwork();
    const { gateways } = useHubs();
    const isSearching = view === 'search';
    const location = gateways.length > 0 ? 'running on your gateway' : 'only while Ingle is open';

    return (
        <>
            <TabHeader eyebrow={joinDetails(network.name, hasRules && location)} title="Rules">
                {hasRules && (
                    <IconButton
                        icon={isSearching ? X : Search}
                        label={isSearching ? 'Close search' : 'Search'}
                        onPress={() => onViewChange(isSearching ? 'rules' : 'search')}
                    />
                )}
                {isOwner && (
                    <IconButton
                        variant="primary"
                        icon={Plus}
                        label="New rule"
                        disabledReason={editDisabledReason}
                        onPress={onAdd}
                    />
                )}
            </TabHeader>
            {hasRules && isSearching ? (
                <SearchField label="Search rules" autoFocus onChangeText={onQueryChange} />
            ) : (
                hasViews && (
                    <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onViewChange} />
                )
            )}
            <ConnectionBanner />
        </>
    );
}
