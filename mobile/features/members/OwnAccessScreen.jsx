import { router } from 'expo-router';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Clock, KeyRound, ShieldCheck } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { useCloud } from '../../hooks/useCloud';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { selectGrantedItems } from './accessLevels';
import {
    describeAccessEnd,
    describeAccessHours,
    describeGrantRights,
    describeGrantScope,
    summarizeGrant,
} from './describeGrant';
import { useGrantContext } from './useGrantContext';

/** The Members tab for a member, who sees their own access and nobody else's. */
export function OwnAccessScreen() {
    const { network, membership, isStale } = useNetwork();
    const { callFunction } = useCloud();
    const home = useGrantContext();
    const leaveSheet = useSheet();
    const hasSeveralItems = selectGrantedItems(membership, home).length > 1;

    async function leaveNetwork() {
        await callFunction('leaveNetwork');
        router.dismissTo('/');
    }

    return (
        <Screen header={<TabHeader eyebrow={network.name} title="Members" />} hasTabBar>
            <ConnectionBanner />
            <ListGroup>
                <ListRow
                    leading={<Avatar name={membership.displayName} />}
                    title="You"
                    subtitle={membership.displayName}
                    detail={<Chip label="Member" />}
                />
            </ListGroup>
            <SectionHeader title="Your access" />
            <ListGroup>
                <ListRow
                    icon={KeyRound}
                    title={describeGrantScope(membership, home)}
                    subtitle={hasSeveralItems ? summarizeGrant(membership, home) : describeGrantRights(membership)}
                />
                <ListRow
                    icon={Clock}
                    title={describeAccessHours(membership)}
                    subtitle={describeAccessEnd(membership, home)}
                />
            </ListGroup>
            <Banner
                icon={ShieldCheck}
                title="Only the owner manages members"
                message="Ask them if you need more. They can see your name and what you control here."
            />
            <Button
                label={`Leave ${network.name}`}
                variant="destructiveText"
                disabledReason={isStale ? 'Leaving needs the internet.' : undefined}
                onPress={leaveSheet.open}
            />
            <ConfirmSheet
                {...leaveSheet.sheetProps}
                title={`Leave ${network.name}?`}
                message="You will no longer see or control anything here. To come back you need a new invite."
                confirmLabel="Leave"
                isDestructive
                onConfirm={leaveNetwork}
            />
        </Screen>
    );
}
