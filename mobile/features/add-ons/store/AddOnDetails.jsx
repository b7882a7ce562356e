import { router } from 'expo-router';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Pause, Router } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PageHeader } from '../../../components/PageHeader';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../constants/theme';
import { useNetwork } from '../../../hooks/useNetwork';
import { useSheet } from '../../../hooks/useSheet';
import { getErrorMessage } from '../../../utils/errorMessages';
import { joinDetails } from '../../../utils/formatText';
import { StaleBanner } from '../../networks/StaleBanner';
import { PlanLimitNotice } from '../../plans/PlanLimitNotice';
import { usePlanUsage } from '../../plans/usePlanUsage';
import { getAddOnAppearance } from '../addOnAppearance';
import { AddOnIcon } from '../AddOnIcon';
import { AddOnRoute } from '../AddOnRoute';
import { PreviewSheet } from '../payload/PreviewSheet';
import { AboutSection } from './AboutSection';
import { isPaused } from './getAddOnStatus';
import { PrivacyBanner } from './PrivacyBanner';
import { ScopeSheet } from './ScopeSheet';
import { UninstallButton } from './UninstallButton';
import { useScopeRows } from './useScopeRows';

function AddOnSummary({ addOn }) {
    return (
        <>
            <Row gap={spacing.card}>
                <AddOnIcon addOn={addOn} size={72} />
                <Column gap={spacing.hairline} isFlexible>
                    <Text role="heading" aria-level={1} variant="headline">
                        {addOn.name}
                    </Text>
                    <Text variant="caption">
                        {joinDetails(getAddOnAppearance(addOn).label, addOn.publisher && `By ${addOn.publisher}`)}
                    </Text>
                </Column>
            </Row>
            <Text>{addOn.description}</Text>
        </>
    );
}

/** An add-on's page in the store, and the place to manage it once it is installed. */
export function AddOnDetails({ addOn }) {
    const { network, isOwner, canEdit, editDisabledReason, getPath } = useNetwork();
    const { isReached: isLimitReached } = usePlanUsage().addOns;
    const scopeSheet = useSheet();
    const previewSheet = useSheet();
    const { installation } = addOn;
    const shownScopes = installation?.grantedScopes ?? addOn.scopes;
    const scopeRows = useScopeRows(addOn, shownScopes);
    const needsGateway = addOn.runtime === 'gateway' && network.sites.length === 0;

    const installButton = (
        <Button
            label="Choose access and install"
            isDisabled={needsGateway || isLimitReached}
            disabledReason={isOwner ? editDisabledReason : 'Only the owner can install add-ons.'}
            onPress={scopeSheet.open}
        />
    );
    return (
        <Screen header={<PageHeader />} footer={!installation && installButton}>
            <AddOnSummary addOn={addOn} />
            <StaleBanner />
            {!installation && <PlanLimitNotice limitName="addOns" />}
            {needsGateway && isOwner && (
                <Banner
                    icon={Router}
                    color={colors.statusInfo}
                    isTinted
                    title="Needs a gateway"
                    message={getErrorMessage({ code: 'GATEWAY_REQUIRED' })}
                    actionLabel="Add a gateway"
                    onAction={() => router.push(getPath('add-device/gateway'))}
                    isActionBelow
                />
            )}
            {isPaused(addOn) && (
                <Banner
                    icon={Pause}
                    color={colors.statusInfo}
                    isTinted
                    title="Paused"
                    message="All access is off, so it gets no data. Change its access to start it again."
                />
            )}
            <SectionHeader
                title={installation ? 'Its access' : 'It asks to see'}
                actionLabel={installation && !addOn.isUnlisted ? 'Change' : undefined}
                isActionDisabled={!canEdit}
                onAction={scopeSheet.open}
            />
            <ListGroup>
                {scopeRows.map(({ scope, isGranted, rowProps }) => (
                    <ListRow key={scope} {...rowProps} value={installation && (isGranted ? 'Allowed' : 'Off')} />
                ))}
            </ListGroup>
            <PrivacyBanner onPreview={isOwner ? previewSheet.open : undefined} />
            <AboutSection addOn={addOn} />
            {installation && <UninstallButton addOn={addOn} />}
            <ScopeSheet key={scopeSheet.openCount} {...scopeSheet.sheetProps} addOn={addOn} />
            <PreviewSheet {...previewSheet.sheetProps} addOn={addOn} grantedScopes={shownScopes} />
        </Screen>
    );
}

export function AddOnDetailsScreen() {
    return <AddOnRoute screen={AddOnDetails} />;
}
