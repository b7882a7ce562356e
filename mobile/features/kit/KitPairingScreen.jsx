import { useState } from 'react';
import { StepScreen } from '../../components/StepScreen';
import { useNetwork } from '../../hooks/useNetwork';
import { useNewDeviceHub } from '../add-device/useNewDeviceHub';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { PlanLimitNotice } from '../plans/PlanLimitNotice';
import { usePlanUsage } from '../plans/usePlanUsage';
import { KitCodeStep } from './KitCodeStep';
import { KitFindStep } from './KitFindStep';
import { KitSetupStep } from './KitSetupStep';

function getStepNumber(address, pairing) {
    if (!address) {
        return 1;
    }
    // A pairing can complete after the user has gone back and chosen another device.
    return pairing?.address === address ? 3 : 2;
}

export function KitPairingScreen() {
    const { editDisabledReason } = useNetwork();
    const { isReached: isLimitReached } = usePlanUsage().devices;
    const target = useNewDeviceHub();
    const [address, setAddress] = useState(null);
    const [pairing, setPairing] = useState(null);

    const stepNumber = getStepNumber(address, pairing);
    const showPreviousStep = () => (stepNumber === 3 ? setPairing(null) : setAddress(null));

    // A device that was reset still has its slot, so the plan limit blocks only the last step for a new one.
    const pairingDisabledReason = isLimitReached ? editDisabledReason : target.disabledReason;
    const isKnownDevice = stepNumber === 3 && pairing.knownDevice !== null;
    // The list has its own banner for a denied permission.
    const hasDiscoveryList = stepNumber === 1 && !pairingDisabledReason;

    return (
        <StepScreen
            title="Add a kit device"
            subtitle={`Step ${stepNumber} of 3`}
            onPreviousStep={stepNumber > 1 ? showPreviousStep : undefined}
        >
            {!hasDiscoveryList && <ConnectionBanner hubId={stepNumber === 3 ? pairing.hubId : target.hubId} />}
            {!isKnownDevice && <PlanLimitNotice limitName="devices" />}
            {stepNumber === 1 && (
                <KitFindStep
                    target={target}
                    isLimitReached={isLimitReached}
                    disabledReason={pairingDisabledReason}
                    onSelect={setAddress}
                />
            )}
            {stepNumber === 2 && <KitCodeStep address={address} target={target} onPaired={setPairing} />}
            {stepNumber === 3 && (
                <KitSetupStep
                    pairing={pairing}
                    disabledReason={isKnownDevice ? pairingDisabledReason : target.disabledReason}
                />
            )}
        </StepScreen>
    );
}
