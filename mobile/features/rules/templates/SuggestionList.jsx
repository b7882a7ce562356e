import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRuleSuggestions } from './useRuleSuggestions';

function describeMatches([{ device, sensor }, ...otherMatches]) {
    const names = [...new Set([sensor?.name, device.name])].filter(Boolean).join(', ');
    return otherMatches.length > 0 ? `${device.name} or ${otherMatches.length} more` : names;
}

export function SuggestionList({ onSelect }) {
    const suggestions = useRuleSuggestions();
    if (suggestions.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title="Ideas for your devices" />
            <ListGroup>
                {suggestions.map((suggestion) => {
                    const { title, icon, color } = suggestion.template;
                    return (
                        <ListRow
                            key={title}
                            icon={icon}
                            color={color}
                            title={title}
                            subtitle={describeMatches(suggestion.matches)}
                            onPress={() => onSelect(suggestion)}
                        />
                    );
                })}
            </ListGroup>
        </>
    );
}
