import { useHubSelector } from '../../../hooks/useHubSelector';
import { useRules } from '../useRules';
import { useStaticHome } from '../useStaticHome';
import { findRuleIdeas } from './findRuleIdeas';

/** Returns the templates that fit the home. A relay that a thermostat drives refuses commands, so it is left out. */
export function useRuleIdeas() {
    const { resources } = useStaticHome();
    const outputIds = useHubSelector('thermostats', (thermostats) =>
        thermostats.flatMap(({ outputIds = [] }) => outputIds),
    );
    return findRuleIdeas(
        resources.filter(({ id }) => !outputIds.includes(id)),
        useRules().rules,
    );
}
