import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { useResource } from '../../hooks/useResource';
import { formatCount } from '../../utils/formatText';
import { ActionResultList } from './actions/ActionResultList';
import { isFailure, summarizeResults } from './actions/actionResults';

const MAX_BUTTON_NAME_LENGTH = 14;

export function SceneResultSheet({ runner: { resultSheet, retryFailures, isRunning } }) {
    const { scene, results = [], ranAtMs } = resultSheet.value ?? {};
    const failedIds = [...new Set(results.filter(isFailure).map(({ resourceId }) => resourceId))];
    const firstName = useResource(failedIds[0])?.name;
    if (!scene) {
        return null;
    }
    const isNamed = failedIds.length === 1 && firstName?.length <= MAX_BUTTON_NAME_LENGTH;

    const footer = (
        <ButtonRow>
            <Button label="Close" variant="secondary" onPress={resultSheet.close} />
            {failedIds.length > 0 && (
                <Button
                    label={`Retry ${isNamed ? firstName : formatCount(failedIds.length, 'device')}`}
                    isLoading={isRunning(scene)}
                    onPress={retryFailures}
                />
            )}
        </ButtonRow>
    );
    return (
        <Sheet {...resultSheet.sheetProps} title={scene.name} subtitle={summarizeResults(results)} footer={footer}>
            <ActionResultList results={results} ranAtMs={ranAtMs} />
        </Sheet>
    );
}
