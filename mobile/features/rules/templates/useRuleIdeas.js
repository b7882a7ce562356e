import { useThermostatOutputIds } from '../../scenes/actions/useThermostatOutputIds';
import { useRules } from '../useRules';
import { useStaticHome } from '../useStaticHome';
import { findRuleIdeas } from './findRuleIdeas';

export function useRuleIdeas() {
    const { resources } = useStaticHome();
    const outputIds = useThermostatOutputIds();
    return findRuleIdeas(
        resources.filter(({ id }) => !outputIds.includes(id)),
        useRules().rules,
    );
}
