import { listDataScopes } from '@ingle/domain/add-ons/scopes';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { ToggleRow } from '../../../components/ToggleRow';
import { useCloud } from '../../../hooks/useCloud';
import { useNetwork } from '../../../hooks/useNetwork';
import { useSheet } from '../../../hooks/useSheet';
import { useSheetAction } from '../../../hooks/useSheetAction';
import { showToast } from '../../../utils/toast';
import { describeScopes } from '../addOnAppearance';
import { AddOnIcon } from '../AddOnIcon';
import { PreviewSheet } from '../payload/PreviewSheet';
import { PrivacyBanner } from './PrivacyBanner';
import { useScopeRows } from './useScopeRows';

function getInstallLabel({ scopes }, grantedScopes) {
    if (listDataScopes(grantedScopes).length === 0) {
        return 'Choose what it may see';
    }
    if (grantedScopes.length === scopes.length) {
        return 'Install';
    }
    return grantedScopes.length === 1
        ? `Install with ${describeScopes(grantedScopes)} only`
        : `Install with ${grantedScopes.length} of ${scopes.length} allowed`;
}

/** Installs `addOn`, or changes the scopes of its installation. Give it a new `key` on each opening. */
export function ScopeSheet({ addOn, isOpen, onClose }) {
    const { editDisabledReason } = useNetwork();
    const { callFunction } = useCloud();
    const savedScopes = addOn.installation?.grantedScopes ?? [];
    const [grantedScopes, setGrantedScopes] = useState(savedScopes);
    const scopeRows = useScopeRows(addOn, grantedScopes);
    const previewSheet = useSheet();
    const { run, isRunning, errorMessage, closeSheet } = useSheetAction(saveGrant, onClose);
    const isInstalled = Boolean(addOn.installation);

    async function saveGrant() {
        await callFunction(isInstalled ? 'updateAddOnScopes' : 'installAddOn', { addOnId: addOn.id, grantedScopes });
        showToast(isInstalled ? 'Access saved.' : `${addOn.name} installed.`, { tone: 'success' });
    }

    function setScopeGranted(changedScope, isGranted) {
        setGrantedScopes(
            addOn.scopes.filter((scope) => (scope === changedScope ? isGranted : grantedScopes.includes(scope))),
        );
    }

    const footer = (
        <>
            <InlineError message={errorMessage} />
            <Button
                label={isInstalled ? 'Save access' : getInstallLabel(addOn, grantedScopes)}
                isLoading={isRunning}
                isDisabled={!isInstalled && listDataScopes(grantedScopes).length === 0}
                disabledReason={editDisabledReason}
                onPress={run}
            />
        </>
    );
    return (
        <>
            <Sheet
                isOpen={isOpen && !previewSheet.isOpen}
                isDirty={grantedScopes.join() !== savedScopes.join()}
                onClose={closeSheet}
                title={addOn.name}
                subtitle={addOn.tagline}
                leading={<AddOnIcon addOn={addOn} />}
                footer={footer}
            >
                <SectionHeader title="It asks to see" />
                <ListGroup>
                    {scopeRows.map(({ scope, isGranted, rowProps }) => (
                        <ToggleRow
                            key={scope}
                            {...rowProps}
                            value={isGranted}
                            onChange={(value) => setScopeGranted(scope, value)}
                        />
                    ))}
                </ListGroup>
                <PrivacyBanner onPreview={previewSheet.open} />
            </Sheet>
            <PreviewSheet {...previewSheet.sheetProps} addOn={addOn} grantedScopes={grantedScopes} />
        </>
    );
}
