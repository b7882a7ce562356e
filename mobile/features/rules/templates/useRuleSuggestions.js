import { useThermostatOutputIds } from '../../scenes/actions/useThermostatOutputIds';
import { useRules } from '../useRules';
import { useStaticHome } from '../useStaticHome';
import { findRuleSuggestions } from './findRuleSuggestions';

export function useRuleSuggestions() {
    const { resources } = useStaticHome();
    const outputIds = useThermostatOutputIds();
    return findRuleSuggestions(
        resources.filter(({ id }) => !outputIds.includes(id)),
        useRules().rules,
    );
}
