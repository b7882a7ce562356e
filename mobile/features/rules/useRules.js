import { ruleFieldsSchema } from '@ingle/domain/rules/ruleSchema';
import { useValidDocuments } from './useValidDocuments';

export function useRules() {
    const { documents, invalidDocuments } = useValidDocuments('rules', ruleFieldsSchema);
    return { rules: documents, invalidRules: invalidDocuments };
}
