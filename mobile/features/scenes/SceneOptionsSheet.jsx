import { router } from 'expo-router';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconCircle } from '../../components/IconCircle';
import { Copy, Pencil } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../constants/theme';
import { useNetwork } from '../../hooks/useNetwork';
import { formatCount } from '../../utils/formatText';
import { ACTION_ITEM_TYPE } from './actions/actionItemType';
import { DeviceItemRow } from './actions/DeviceItemRow';
import { getSceneIcon } from './sceneIcons';

/** Shows what a scene does, and lets the owner edit or duplicate it. */
export function SceneOptionsSheet({ scene, ...sheetProps }) {
    const { isOwner, canEdit, editDisabledReason, getPath } = useNetwork();

    const footer = isOwner && (
        <>
            <ButtonRow>
                <Button
                    label="Duplicate"
                    icon={Copy}
                    variant="secondary"
                    isDisabled={!canEdit}
                    onPress={() => router.push(getPath(`scene/new?copyOf=${scene.id}`))}
                />
                <Button
                    label="Edit"
                    icon={Pencil}
                    isDisabled={!canEdit}
                    onPress={() => router.push(getPath(`scene/${scene.id}`))}
                />
            </ButtonRow>
            {!canEdit && <Note isCentered>{editDisabledReason}</Note>}
        </>
    );
    return (
        <Sheet
            {...sheetProps}
            title={scene.name}
            subtitle={formatCount(scene.actions.length, 'action')}
            leading={<IconCircle icon={getSceneIcon(scene)} color={colors.accentText} />}
            footer={footer}
        >
            <ListGroup>
                {scene.actions.map((action, index) => (
                    <DeviceItemRow key={index} itemType={ACTION_ITEM_TYPE} item={action} />
                ))}
            </ListGroup>
        </Sheet>
    );
}
