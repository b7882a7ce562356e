import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';

/** The buttons of a sheet that edits one part of a scene or rule. A new part has no `onRemove`. */
export function EditorSheetFooter({ isValid, onDone, onRemove }) {
    return (
        <ButtonRow>
            {onRemove && <Button label="Remove" variant="secondary" onPress={onRemove} />}
            <Button label="Done" isDisabled={!isValid} onPress={onDone} />
        </ButtonRow>
    );
}
