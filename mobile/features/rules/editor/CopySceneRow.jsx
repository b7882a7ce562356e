import { hasSameTarget } from '@ingle/domain/rules/targets';
import { View } from 'react-native';
import { Sparkles } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { useSheet } from '../../../hooks/useSheet';
import { formatCount } from '../../../utils/formatText';
import { getSceneIcon } from '../../scenes/sceneIcons';

/** Adds a scene's actions to `actions`, replacing those that set the same attribute. */
export function CopySceneRow({ scenes, actions, onChange }) {
    const sheet = useSheet();

    function copyScene(scene) {
        const keptActions = actions.filter((action) => !scene.actions.some((copied) => hasSameTarget(action, copied)));
        onChange([...keptActions, ...scene.actions]);
        sheet.close();
    }

    return (
        <View>
            <ListRow
                icon={Sparkles}
                color={colors.mutedText}
                title="Copy from a scene"
                subtitle="Add all of its actions"
                onPress={sheet.open}
            />
            <Sheet
                {...sheet.sheetProps}
                title="Copy from a scene"
                subtitle="Later changes to the scene don’t change this rule."
            >
                <ListGroup>
                    {scenes.map((scene) => (
                        <ListRow
                            key={scene.id}
                            icon={getSceneIcon(scene)}
                            title={scene.name}
                            subtitle={formatCount(scene.actions.length, 'action')}
                            onPress={() => copyScene(scene)}
                        />
                    ))}
                </ListGroup>
            </Sheet>
        </View>
    );
}
