import { Sparkles, Workflow } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';

/** Names what `useAutomationCleanup` will change. */
export function AutomationCleanupList({ scenes, rules }) {
    return (
        <ListGroup>
            {rules.map(({ id, name, enabled, disabledReason }) => {
                const isSwitchedOff = !enabled && disabledReason !== null;
                return (
                    <ListRow
                        key={`rule-${id}`}
                        icon={Workflow}
                        title={name}
                        subtitle={
                            isSwitchedOff ? 'This rule will be switched off' : 'This rule keeps its other actions'
                        }
                        subtitleColor={isSwitchedOff ? colors.statusWarning : undefined}
                    />
                );
            })}
            {scenes.map(({ id, name, actions }) => (
                <ListRow
                    key={`scene-${id}`}
                    icon={Sparkles}
                    title={name}
                    subtitle={actions.length === 0 ? 'This scene will be empty' : 'This scene keeps its other actions'}
                    subtitleColor={actions.length === 0 ? colors.statusWarning : undefined}
                />
            ))}
        </ListGroup>
    );
}
