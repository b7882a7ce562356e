import { sceneFormSchema } from '@ingle/domain/scenes/sceneSchema';
import { useLocalSearchParams } from 'expo-router';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { IconPicker } from '../../components/IconPicker';
import { InlineError } from '../../components/InlineError';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { useNetwork } from '../../hooks/useNetwork';
import { AutomationGate } from '../rules/AutomationGate';
import { DeleteAutomationButton } from '../rules/DeleteAutomationButton';
import { getCopyName } from '../rules/getCopyName';
import { useAutomationForm } from '../rules/useAutomationForm';
import { ACTION_ITEM_TYPE } from './actions/actionItemType';
import { DeviceItemSection } from './actions/DeviceItemSection';
import { CurrentStateRow } from './CurrentStateRow';
import { SCENE_ICON_OPTIONS } from './sceneIcons';
import { useScenes } from './useScenes';

const EMPTY_SCENE = { name: '', icon: SCENE_ICON_OPTIONS[0].value, actions: [] };

function SceneEditor({ scene }) {
    const { id, ...defaultValues } = scene;
    const { editDisabledReason } = useNetwork();
    const form = useAutomationForm({ collection: 'scenes', id, schema: sceneFormSchema, defaultValues });
    const { draft, updateDraft, guard } = form;
    const setActions = (actions) => updateDraft({ actions });

    const footer = (
        <>
            <InlineError message={form.submitError?.message ?? form.errors.actions?.message} />
            <Button
                label="Save scene"
                isLoading={form.isSubmitting}
                disabledReason={editDisabledReason}
                onPress={form.submitForm}
            />
        </>
    );
    return (
        <Screen header={<PageHeader isModal title={id ? 'Edit scene' : 'New scene'} />} footer={footer}>
            <TextField control={form.control} name="name" label="Name" placeholder="Movie time" enterKeyHint="done" />
            <SectionHeader title="Icon" />
            <IconPicker
                label="Icon"
                options={SCENE_ICON_OPTIONS}
                value={draft.icon}
                onChange={(icon) => updateDraft({ icon })}
            />
            <DeviceItemSection title="Actions" itemType={ACTION_ITEM_TYPE} items={draft.actions} onChange={setActions}>
                <CurrentStateRow actions={draft.actions} onChange={setActions} />
            </DeviceItemSection>
            {id && <DeleteAutomationButton collection="scenes" document={scene} guard={guard} />}
            <DiscardSheet guard={guard} message="Your changes to this scene won’t be saved." />
        </Screen>
    );
}

/** Edits the scene `sceneId`, or a new one, which `copyOf` fills from another. */
export function SceneEditorScreen() {
    const { sceneId, copyOf } = useLocalSearchParams();
    const { scenes } = useScenes();
    const sourceId = sceneId ?? copyOf;
    const source = sourceId ? scenes.find(({ id }) => id === sourceId) : EMPTY_SCENE;

    function renderEditor(scene) {
        return <SceneEditor scene={copyOf ? { ...scene, id: undefined, name: getCopyName(scene.name) } : scene} />;
    }

    return <AutomationGate noun="scene" document={source} keepsDeleted renderScreen={renderEditor} />;
}
