import { getRuleFingerprint } from '@ingle/domain/rules/ruleIdentity';
import { listRuleResourceIds } from '@ingle/domain/rules/ruleSchema';
import { useLocalSearchParams } from 'expo-router';
import { Banner } from '../../../components/Banner';
import { ErrorState } from '../../../components/ErrorState';
import { History } from '../../../components/icons';
import { ListScreen } from '../../../components/ListScreen';
import { PageHeader } from '../../../components/PageHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonList } from '../../../components/SkeletonList';
import { useHubItem } from '../../../hooks/useHubItem';
import { useNetwork } from '../../../hooks/useNetwork';
import { useSheet } from '../../../hooks/useSheet';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { AutomationGate } from '../AutomationGate';
import { RuleToggle } from '../RuleToggle';
import { useRuleHome } from '../useRuleHome';
import { useRules } from '../useRules';
import { BacktestSection } from './BacktestSection';
import { ConditionStatusList } from './ConditionStatusList';
import { LogEntryRow } from './LogEntryRow';
import { LogEntrySheet } from './LogEntrySheet';
import { RuleActions } from './RuleActions';
import { RuleStatusCard } from './RuleStatusCard';
import { useRuleLog } from './useRuleLog';

function EmptyLog({ log }) {
    if (log.error) {
        return <ErrorState isCompact error={log.error} title="Couldn’t load the activity" onRetry={log.refetch} />;
    }
    if (log.isLoading) {
        return <SkeletonList rowCount={3} />;
    }
    return (
        <Banner
            icon={History}
            title="Nothing yet"
            message="Each run appears here for 30 days, and so does each time it was skipped, with the reason."
        />
    );
}

function RuleDetail({ rule }) {
    const { isOwner } = useNetwork();
    const status = useHubItem('ruleStatuses', rule.id);
    const log = useRuleLog(rule.id, status);
    const home = useRuleHome(
        rule,
        log.entries.flatMap((entry) => listRuleResourceIds({ actions: [], ...entry })),
    );
    const entrySheet = useSheet();
    const isLive = !home.isOffline && status?.fingerprint === getRuleFingerprint(rule);

    // The status card already explains a rule that depends on one condition alone.
    const hasSeveralParts = [...rule.conditions, rule.schedule, rule.activeWindow].filter(Boolean).length > 1;

    const listHeader = (
        <>
            <ConnectionBanner hubId={home.hubId} />
            <RuleStatusCard rule={rule} home={home} />
            {isLive && status.activity && hasSeveralParts && (
                <ConditionStatusList rule={rule} activity={status.activity} home={home} />
            )}
            {!home.isOffline && <BacktestSection rule={rule} hubId={home.hubId} />}
            <SectionHeader title="Recent activity" />
        </>
    );
    return (
        <>
            <ListScreen
                header={
                    <PageHeader title={rule.name}>
                        <RuleToggle rule={rule} home={home} />
                    </PageHeader>
                }
                footer={isOwner && <RuleActions rule={rule} hubId={home.hubId} isLive={isLive} />}
                isGrouped
                data={log.entries}
                keyExtractor={({ at, sequence }) => `${at}/${sequence}`}
                renderItem={({ item }) => (
                    <LogEntryRow entry={item} home={home} onPress={() => entrySheet.open(item)} />
                )}
                onEndReached={log.loadMore}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={<EmptyLog log={log} />}
            />
            {entrySheet.value && <LogEntrySheet {...entrySheet.sheetProps} entry={entrySheet.value} home={home} />}
        </>
    );
}

export function RuleScreen() {
    const { ruleId } = useLocalSearchParams();
    const { rules } = useRules();
    const rule = rules.find(({ id }) => id === ruleId);

    return <AutomationGate noun="rule" document={rule} renderScreen={() => <RuleDetail rule={rule} />} />;
}
