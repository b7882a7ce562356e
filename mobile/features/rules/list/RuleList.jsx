import { Banner } from '../../../components/Banner';
import { GridRow } from '../../../components/GridRow';
import { Search } from '../../../components/icons';
import { ListScreen } from '../../../components/ListScreen';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { splitIntoChunks } from '../../../utils/arrays';
import { matchesSearch } from '../../../utils/search';
import { InvalidAutomationList } from '../InvalidAutomationList';
import { useStaticHome } from '../useStaticHome';
import { describeRule } from '../wording/describeRule';
import { RuleCard } from './RuleCard';

const MIN_CARD_WIDTH = 340;

/** Lists the rules whose name or sentence matches `query`. */
export function RuleList({ header, rules, invalidRules, query }) {
    const home = useStaticHome();
    const columnCount = useColumnCount(MIN_CARD_WIDTH);
    const matchingRules = query
        ? rules.filter((rule) => matchesSearch(query, rule.name, describeRule(rule, home)))
        : rules;

    function renderRow({ item: rowRules }) {
        return (
            <GridRow columnCount={columnCount}>
                {rowRules.map((rule) => (
                    <RuleCard key={rule.id} rule={rule} />
                ))}
            </GridRow>
        );
    }

    return (
        <ListScreen
            header={header}
            hasTabBar
            isWide
            data={splitIntoChunks(matchingRules, columnCount)}
            keyExtractor={([firstRule]) => firstRule.id}
            renderItem={renderRow}
            ListEmptyComponent={
                query ? (
                    <Banner
                        icon={Search}
                        title="No rule matches your search"
                        message="Try the name of a rule or a device."
                    />
                ) : null
            }
            ListFooterComponent={<InvalidAutomationList collection="rules" documents={invalidRules} />}
        />
    );
}
