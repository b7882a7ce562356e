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
import { IdeaList } from '../templates/IdeaList';
import { IdeaSheet } from '../templates/IdeaSheet';
import { useRules } from '../useRules';
import { NoRules } from './NoRules';
import { RuleList } from './RuleList';
import { RulesHeader } from './RulesHeader';
import { UpcomingList } from './UpcomingList';

export function RulesScreen() {
    const { hasFullAccess, getPath } = useNetwork();
    const { hasSnapshot } = useLink();
    const { rules, invalidRules, isLoading } = useRules();
    const hasThermostats = useHubSelector('thermostats', (thermostats) => thermostats.length > 0);
    const [{ view, query }, setFilter] = useState({ view: 'rules', query: '' });
    const newRuleSheet = useSheet();
    const ideaSheet = useSheet();

    const hasRules = hasSnapshot && rules.length + invalidRules.length > 0;
    const hasViews = hasRules || (hasFullAccess && hasThermostats);
    const createRule = () => router.push(getPath('rule/new'));

    function selectIdea(idea) {
        newRuleSheet.close();
        ideaSheet.open(idea);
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
                    {isLoading ? <SkeletonList /> : <NoRules onCreate={createRule} onSelectIdea={selectIdea} />}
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
                <IdeaList onSelect={selectIdea} />
            </Sheet>
            {ideaSheet.value && (
                <IdeaSheet key={ideaSheet.value.template.title} {...ideaSheet.sheetProps} idea={ideaSheet.value} />
            )}
        </>
    );
}
