import { DEFAULT_GATEWAY_PORT } from '@ingle/protocol/discovery';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Router, Smartphone } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { RenameSheet } from '../../components/RenameSheet';
import { StepScreen } from '../../components/StepScreen';
import { colors } from '../../constants/theme';
import { useHubs } from '../../hooks/useHubs';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { isConnected } from '../../services/links/linkStatus';
import { PlanLimitNotice } from '../plans/PlanLimitNotice';
import { usePlanUsage } from '../plans/usePlanUsage';
import { DiscoveryList } from './DiscoveryList';
import { GatewaySetupProgress } from './GatewaySetupProgress';
import { PairingCodeForm } from './PairingCodeForm';
import { formatAddress } from './parseAddress';
import { MOVE_CONSEQUENCES } from './useDeviceMove';
import { useGatewayPairing } from './useGatewayPairing';

/** The first site takes the network's name, a known gateway keeps its site, and the user names any other. */
function FindStep({ onSelect }) {
    const { network, canEdit, editDisabledReason } = useNetwork();
    const { gateways } = useHubs();
    const { isReached: isLimitReached } = usePlanUsage().sites;
    const siteSheet = useSheet();
    const isFirstSite = gateways.length === 0;
    const instruction = isLimitReached
        ? 'If you’ve reset one of this network’s gateways, you can still pair it again here.'
        : 'Connect the new gateway to your router, switch it on, and it will appear below.';

    function selectGateway(address) {
        const siteName = isFirstSite ? network.name : gateways.find(({ id }) => id === address.id)?.siteName;
        if (siteName) {
            onSelect({ address, siteName });
        } else {
            siteSheet.open(address);
        }
    }

    return (
        <>
            <EmptyState
                icon={Router}
                isInactive={!canEdit || isLimitReached}
                title={isFirstSite ? 'Find your gateway' : 'Add another site'}
                message={editDisabledReason ?? instruction}
            />
            <PlanLimitNotice limitName="sites" />
            <DiscoveryList
                isHidden={!canEdit}
                serviceRole="gateway"
                icon={Router}
                title="Ingle gateway"
                defaultPort={DEFAULT_GATEWAY_PORT}
                onSelect={selectGateway}
            />
            <RenameSheet
                {...siteSheet.sheetProps}
                title="Name this site"
                subtitle="Each gateway looks after one place."
                label="Site name"
                placeholder="Workshop"
                submitLabel="Continue"
                onSubmit={(siteName) => onSelect({ address: siteSheet.value, siteName })}
            />
        </>
    );
}

function CodeStep({ candidate, onPaired }) {
    const { embeddedHub } = useHubs();
    const pairGateway = useGatewayPairing();

    return (
        <>
            <ListGroup>
                <ListRow
                    icon={Router}
                    color={colors.coolAccent}
                    title={`Gateway for ${candidate.siteName}`}
                    subtitle={formatAddress(candidate.address)}
                />
            </ListGroup>
            <PairingCodeForm
                hint="The gateway prints its code when it starts."
                submitLabel="Pair gateway"
                onSubmit={async ({ pairingCode }) => onPaired(await pairGateway({ ...candidate, pairingCode }))}
            />
            {embeddedHub && (
                <Note icon={Smartphone}>
                    {isConnected(embeddedHub.link)
                        ? `The devices on this phone will move to the gateway. ${MOVE_CONSEQUENCES}`
                        : `To move the devices on ${embeddedHub.phoneName}, open this network’s settings on that phone.`}
                </Note>
            )}
        </>
    );
}

export function GatewayPairingScreen() {
    const [{ stepNumber, candidate, hubId }, setProgress] = useState({ stepNumber: 1 });
    const returnToFirstStep = () => setProgress({ stepNumber: 1 });

    return (
        <StepScreen
            title="Add a gateway"
            subtitle={`Step ${stepNumber} of 3`}
            onPreviousStep={stepNumber === 2 ? returnToFirstStep : undefined}
        >
            {stepNumber === 1 && (
                <FindStep onSelect={(selection) => setProgress({ stepNumber: 2, candidate: selection })} />
            )}
            {stepNumber === 2 && (
                <CodeStep candidate={candidate} onPaired={(id) => setProgress({ stepNumber: 3, hubId: id })} />
            )}
            {stepNumber === 3 && <GatewaySetupProgress hubId={hubId} />}
        </StepScreen>
    );
}
