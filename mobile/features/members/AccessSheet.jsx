import { grantSchema } from '@ingle/domain/documents';
import { Button } from '../../components/Button';
import { Eye } from '../../components/icons';
import { InlineError } from '../../components/InlineError';
import { ListGroup } from '../../components/ListGroup';
import { Note } from '../../components/Note';
import { RadioRow } from '../../components/RadioRow';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { getErrorMessage } from '../../utils/errorMessages';
import { AccessTimesEditor } from './AccessTimesEditor';
import { summarizeGrant } from './describeGrant';
import { useAccessList } from './useAccessList';
import { useGrantContext } from './useGrantContext';
import { useGrantDraft } from './useGrantDraft';

const MODE_OPTIONS = [
    { value: 'all', label: 'Everything' },
    { value: 'zones', label: 'Zones' },
    { value: 'resources', label: 'Devices' },
];

/**
 * Edits the grant of a member or an invite. The draft lives as long as this component, so give it a new `key` for
 * each edit. `onSave` closes the sheet. `children` go above the editor, and `secondaryAction` below the save button.
 */
export function AccessSheet({ isDirty, savedGrant, saveLabel, onSave, secondaryAction, children, ...sheetProps }) {
    const { canEdit, editDisabledReason } = useNetwork();
    const home = useGrantContext();
    const { isLoading: isTimeZoneLoading } = useLink();
    const { grant, initialGrant, isDirty: isGrantDirty, setGrant, setAccessMode } = useGrantDraft(savedGrant);
    const { listProps, isSearchable, setSearchText } = useAccessList({
        grant,
        initialGrant,
        home,
        isDisabled: !canEdit,
        onChange: setGrant,
    });
    const { run: saveGrant, isRunning, error } = useAsyncAction(() => onSave(grant));

    function changeAccessMode(accessMode) {
        setSearchText('');
        setAccessMode(accessMode);
    }

    function changeCanControl(canControl) {
        setSearchText('');
        setGrant({ ...grant, canControl });
    }

    const footer = (
        <>
            <Note icon={Eye} aria-live="polite">
                {summarizeGrant(grant, home)}
            </Note>
            <InlineError message={error && getErrorMessage(error)} />
            <Button
                label={saveLabel}
                isLoading={isRunning}
                disabledReason={editDisabledReason ?? grantSchema.safeParse(grant).error?.issues[0].message}
                onPress={saveGrant}
            />
            {secondaryAction}
        </>
    );

    return (
        <Sheet isDirty={isDirty || isGrantDirty} footer={footer} listProps={listProps} {...sheetProps}>
            {children}
            <SegmentedControl
                label="What to share"
                options={MODE_OPTIONS}
                value={grant.accessMode}
                onChange={changeAccessMode}
                isDisabled={!canEdit}
            />
            <AccessTimesEditor
                grant={grant}
                home={home}
                isDisabled={!canEdit || isTimeZoneLoading}
                onChange={setGrant}
            />
            {grant.accessMode === 'all' && (
                <ListGroup role="radiogroup" aria-label="Access to everything">
                    <RadioRow
                        title="View everything"
                        subtitle="Every device, new ones too, with its history, scenes and rules"
                        isSelected={!grant.canControl}
                        isDisabled={!canEdit}
                        onPress={() => changeCanControl(false)}
                    />
                    <RadioRow
                        title="Control everything"
                        subtitle="You can keep single devices view-only"
                        isSelected={grant.canControl}
                        isDisabled={!canEdit}
                        onPress={() => changeCanControl(true)}
                    />
                </ListGroup>
            )}
            {isSearchable && <SearchField key={grant.accessMode} label="Search devices" onChangeText={setSearchText} />}
        </Sheet>
    );
}
