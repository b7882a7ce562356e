import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRuleIdeas } from './useRuleIdeas';

function describeMatches([{ device, sensor }, ...otherMatches]) {
    const names = [...new Set([sensor?.name, device.name])].filter(Boolean).join(', ');
    return otherMatches.length > 0 ? `${device.name} or ${otherMatches.length} more` : names;
}

export function IdeaList({ onSelect }) {
    const ideas = useRuleIdeas();
    if (ideas.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title="Ideas for your devices" />
            <ListGroup>
                {ideas.map((idea) => {
                    const { title, icon, color } = idea.template;
                    return (
                        <ListRow
                            key={title}
                            icon={icon}
                            color={color}
                            title={title}
                            subtitle={describeMatches(idea.matches)}
                            onPress={() => onSelect(idea)}
                        />
                    );
                })}
            </ListGroup>
        </>
    );
}
