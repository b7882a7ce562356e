import { FlatList, StyleSheet } from 'react-native';
import { Grid } from '../../components/Grid';
import { Pill } from '../../components/Pill';
import { colors, spacing } from '../../constants/theme';
import { useColumnCount } from '../../hooks/useColumnCount';
import { getSceneIcon } from './sceneIcons';
import { SceneResultSheet } from './SceneResultSheet';
import { useSceneRunner } from './useSceneRunner';
import { useScenes } from './useScenes';

/** One row of scene shortcuts, which scrolls when they do not fit. */
export function ScenePills() {
    const scenes = useScenes().scenes.filter(({ actions }) => actions.length > 0);
    const runner = useSceneRunner();
    const columnCount = useColumnCount();

    function renderPill(scene) {
        return (
            <Pill
                key={scene.id}
                isLarge
                icon={getSceneIcon(scene)}
                color={runner.getDisabledReason(scene) ? colors.mutedText : colors.accentText}
                label={scene.name}
                aria-label={`Run ${scene.name}`}
                isLoading={runner.isRunning(scene)}
                onPress={() => runner.runScene(scene)}
            />
        );
    }

    if (scenes.length === 0) {
        return null;
    }
    return (
        <>
            {scenes.length <= columnCount ? (
                <Grid>{scenes.map(renderPill)}</Grid>
            ) : (
                <FlatList
                    horizontal
                    data={scenes}
                    renderItem={({ item }) => renderPill(item)}
                    showsHorizontalScrollIndicator={false}
                    style={styles.list}
                    contentContainerStyle={styles.listContent}
                />
            )}
            <SceneResultSheet runner={runner} />
        </>
    );
}

const styles = StyleSheet.create({
    list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
    listContent: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
