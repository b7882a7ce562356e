import { Bell, Power } from '../../../components/icons';
import { InlineError } from '../../../components/InlineError';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ToggleRow } from '../../../components/ToggleRow';
import { colors } from '../../../constants/theme';
import { useScenes } from '../../scenes/useScenes';
import { ActiveHoursRow } from './ActiveHoursRow';
import { CopySceneRow } from './CopySceneRow';

export function MoreSection({ form: { draft, updateDraft, errors } }) {
    const scenes = useScenes().scenes.filter(({ actions }) => actions.length > 0);
    const { enabled, activeWindow, schedule, shouldNotifyOwner } = draft;

    return (
        <>
            <SectionHeader title="More" />
            <ListGroup>
                <ToggleRow
                    icon={Bell}
                    color={shouldNotifyOwner ? colors.accentText : colors.mutedText}
                    title="Notify me"
                    subtitle="Each time it runs"
                    value={shouldNotifyOwner}
                    onChange={(value) => updateDraft({ shouldNotifyOwner: value })}
                />
                {(activeWindow || !schedule) && (
                    <ActiveHoursRow
                        activeWindow={activeWindow}
                        onChange={(value) => updateDraft({ activeWindow: value })}
                    />
                )}
                {scenes.length > 0 && (
                    <CopySceneRow
                        scenes={scenes}
                        actions={draft.actions}
                        onChange={(actions) => updateDraft({ actions })}
                    />
                )}
                <ToggleRow
                    icon={Power}
                    color={enabled ? colors.accentText : colors.mutedText}
                    title="Switched on"
                    subtitle={enabled ? 'It works as soon as you save' : 'It is saved, but doesn’t run'}
                    value={enabled}
                    onChange={(value) => updateDraft({ enabled: value })}
                />
            </ListGroup>
            <InlineError message={errors.activeWindow?.message} />
        </>
    );
}
