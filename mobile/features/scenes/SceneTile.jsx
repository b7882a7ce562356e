import { IconButton } from '../../components/IconButton';
import { Ellipsis } from '../../components/icons';
import { Tile } from '../../components/Tile';
import { formatCount } from '../../utils/formatText';
import { getSceneIcon } from './sceneIcons';

export function SceneTile({ scene, runner, onOpenOptions }) {
    const disabledReason = runner.getDisabledReason(scene);
    const isRunning = runner.isRunning(scene);
    const status = disabledReason?.label ?? (isRunning ? 'Running…' : formatCount(scene.actions.length, 'action'));

    return (
        <Tile
            icon={getSceneIcon(scene)}
            title={scene.name}
            status={status}
            aria-label={`Run ${scene.name}, ${status}`}
            isOffline={Boolean(disabledReason)}
            isPending={isRunning}
            onPress={() => runner.runScene(scene)}
            corner={
                <IconButton
                    variant="plain"
                    icon={Ellipsis}
                    label={`Options for ${scene.name}`}
                    onPress={onOpenOptions}
                />
            }
        />
    );
}
