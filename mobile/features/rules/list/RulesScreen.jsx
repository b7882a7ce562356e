import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { SkeletonList } from '../../../components/SkeletonList';
import { useHubSelector } from '../../../hooks/useHubSelector';
import { useLink } from '../../../hooks/useLink';
import { useNetwork } from '../../../hooks/useNetwork';
import { useSheet } from '../../../hooks/useSheet';
import { SnapshotGate } from '../../devices/SnapshotGate';
import { SuggestionList } from '../templates/SuggestionList';
import { SuggestionSheet } from '../templates/SuggestionSheet';
import { useRules } from '../useRules';
import { NoRules } from './NoRules';
import { RuleList } from './RuleList';
import { RulesHeader } from './RulesHeader';
import { UpcomingList } from './UpcomingList';

export function RulesScreen() {
    const { hasFullAccess, getPath } = useNetwork();
    const { hasSnapshot } = useLink();
    const { rules, invalidRules } = useRules();
    const hasThermostats = useHubSelector('thermostats', (thermostats) => thermostats.length > 0);
    const [{ view, query }, setFilter] = useState({ view: 'rules', query: '' });
    const newRuleSheet = useSheet();
    const suggestionSheet = useSheet();

    const hasRules = hasSnapshot && rules.length + invalidRules.length > 0;
    const hasViews = hasRules || (hasFullAccess && hasThermostats);
    const createRule = () => router.push(getPath('rule/new'));

    function selectSuggestion(suggestion) {
        newRuleSheet.close();
        suggestionSheet.open(suggestion);
    }

    const header = (
        <RulesHeader
            hasRules={hasRules}
            hasViews={hasViews}
            view={view}
            onViewChange={(nextView) => setFilter({ view: nextView, query: '' })}
            onQueryChange={(nextQuery) => setFilter({ view, query: nextQuery })}
            onAdd={hasRules ? newRuleSheet.open : createRule}
        />
    );

    function renderContent() {
        if (hasViews && view === 'upcoming') {
            return <UpcomingList header={header} rules={rules} onCreate={createRule} />;
        }
        if (hasRules) {
            return <RuleList header={header} rules={rules} invalidRules={invalidRules} query={query} />;
        }
        return (
            <Screen header={header} hasTabBar isWide>
                <SnapshotGate skeleton={<SkeletonList />}>
                    <NoRules onCreate={createRule} onSelectSuggestion={selectSuggestion} />
                </SnapshotGate>
            </Screen>
        );
    }

    return (
        <>
            {renderContent()}
            <Sheet
                {...newRuleSheet.sheetProps}
                title="New rule"
                footer={<Button label="Start from scratch" onPress={createRule} />}
            >
                <SuggestionList onSelect={selectSuggestion} />
            </Sheet>
            {suggestionSheet.value && (
                <SuggestionSheet
                    key={suggestionSheet.value.template.title}
                    {...suggestionSheet.sheetProps}
                    suggestion={suggestionSheet.value}
                />
            )}
        </>
    );
}
