import { router } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { GridRow } from '../../components/GridRow';
import { IconButton } from '../../components/IconButton';
import { Plus, Sparkles } from '../../components/icons';
import { ListScreen } from '../../components/ListScreen';
import { TabHeader } from '../../components/TabHeader';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { splitIntoChunks } from '../../utils/arrays';
import { SnapshotGate } from '../devices/SnapshotGate';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { InvalidAutomationList } from '../rules/InvalidAutomationList';
import { SceneOptionsSheet } from './SceneOptionsSheet';
import { SceneResultSheet } from './SceneResultSheet';
import { SceneTile } from './SceneTile';
import { useSceneRunner } from './useSceneRunner';
import { useScenes } from './useScenes';

function NoScenes({ onCreate }) {
    const { isOwner, editDisabledReason } = useNetwork();
    if (!isOwner) {
        return (
            <EmptyState
                icon={Sparkles}
                isInactive
                title="No scenes for you yet"
                message="A scene appears here when you can control every device in it."
            />
        );
    }
    return (
        <EmptyState
            icon={Sparkles}
            title="Set the mood with one tap"
            message="A scene changes several devices at once: dim the lights and lock the door together."
            actionLabel="Create a scene"
            disabledReason={editDisabledReason}
            onAction={onCreate}
        />
    );
}

export function ScenesScreen() {
    const { network, isOwner, editDisabledReason, getPath } = useNetwork();
    const { scenes, invalidScenes } = useScenes();
    const { hasSnapshot } = useLink();
    const runner = useSceneRunner();
    const optionsSheet = useSheet();
    const columnCount = useColumnCount();
    const createScene = () => router.push(getPath('scene/new'));

    const header = (
        <>
            <TabHeader eyebrow={network.name} title="Scenes">
                {isOwner && (
                    <IconButton
                        variant="primary"
                        icon={Plus}
                        label="New scene"
                        disabledReason={editDisabledReason}
                        onPress={createScene}
                    />
                )}
            </TabHeader>
            <ConnectionBanner />
        </>
    );

    function renderRow({ item: rowScenes }) {
        return (
            <GridRow columnCount={columnCount}>
                {rowScenes.map((scene) => (
                    <SceneTile
                        key={scene.id}
                        scene={scene}
                        runner={runner}
                        onOpenOptions={() => optionsSheet.open(scene)}
                    />
                ))}
            </GridRow>
        );
    }

    return (
        <>
            <ListScreen
                header={header}
                hasTabBar
                isWide
                data={hasSnapshot ? splitIntoChunks(scenes, columnCount) : []}
                keyExtractor={([firstScene]) => firstScene.id}
                renderItem={renderRow}
                ListEmptyComponent={
                    <SnapshotGate>
                        <NoScenes onCreate={createScene} />
                    </SnapshotGate>
                }
                ListFooterComponent={<InvalidAutomationList collection="scenes" documents={invalidScenes} />}
            />
            <SceneResultSheet runner={runner} />
            {optionsSheet.value && <SceneOptionsSheet {...optionsSheet.sheetProps} scene={optionsSheet.value} />}
        </>
    );
}
