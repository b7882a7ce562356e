import { getInviteState } from '@ingle/domain/sharing/invites';
import { router } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Plus, QrCode, Router, Users } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { colors } from '../../constants/theme';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { getErrorMessage } from '../../utils/errorMessages';
import { joinDetails } from '../../utils/formatText';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { PlanLimitNotice } from '../plans/PlanLimitNotice';
import { describeUsage } from '../plans/planLabels';
import { usePlanUsage } from '../plans/usePlanUsage';
import { describeGrantScope } from './describeGrant';
import { describeInviteExpiry } from './describeInviteExpiry';
import { InviteSheets } from './InviteSheets';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { MemberSyncBanner } from './MemberSyncBanner';
import { useGrantContext } from './useGrantContext';

/** The Members tab for the owner. */
export function MemberListScreen() {
    const { network, editDisabledReason, getPath } = useNetwork();
    const memberships = useCloudDocuments('memberships');
    const invites = useCloudDocuments('invites');
    const hubs = useCloudDocuments('hubs');
    const { members: usage } = usePlanUsage();
    const home = useGrantContext();
    const memberSheet = useSheet();
    const inviteSheet = useSheet();

    const members = memberships
        .filter(({ status }) => status === 'active')
        .sort((first, second) => first.joinedAt - second.joinedAt);
    const openInvites = invites
        .filter((invite) => getInviteState(invite, home.nowMs) === 'open')
        .sort((first, second) => first.createdAt - second.createdAt);
    const gatewayIds = hubs.filter(({ kind }) => kind === 'gateway').map(({ id }) => id);
    const hasGateway = network.sites.length > 0;
    const limitReason = usage.isReached ? getErrorMessage({ code: 'MEMBER_LIMIT_REACHED' }) : undefined;

    const header = (
        <TabHeader eyebrow={joinDetails(network.name, describeUsage('members', usage))} title="Members">
            {hasGateway && (
                <IconButton
                    icon={Plus}
                    label="Invite someone"
                    variant="primary"
                    disabledReason={editDisabledReason ?? limitReason}
                    onPress={inviteSheet.open}
                />
            )}
        </TabHeader>
    );

    return (
        <Screen header={header} hasTabBar>
            <ConnectionBanner />
            {memberships.map((membership) => (
                <MemberSyncBanner key={membership.id} membership={membership} />
            ))}
            <ListGroup>
                {members.map((member) => (
                    <MemberRow
                        key={member.id}
                        membership={member}
                        home={home}
                        onPress={() => memberSheet.open(member)}
                    />
                ))}
            </ListGroup>
            {openInvites.length > 0 && <SectionHeader title="Open invites" />}
            <ListGroup>
                {openInvites.map((invite) => (
                    <ListRow
                        key={invite.code}
                        icon={QrCode}
                        color={colors.statusInfo}
                        title={invite.label ?? 'Invite'}
                        subtitle={joinDetails(
                            describeGrantScope(invite, home),
                            describeInviteExpiry(invite, home.nowMs),
                        )}
                        onPress={() => inviteSheet.open(invite)}
                    />
                ))}
            </ListGroup>
            <PlanLimitNotice limitName="members" />
            {!hasGateway && (
                <EmptyState
                    icon={Router}
                    title="Sharing needs a gateway"
                    message="A gateway stays at home, so other people can reach your devices while your phone is away."
                    actionLabel="Add a gateway"
                    disabledReason={editDisabledReason}
                    onAction={() => router.push(getPath('add-device/gateway'))}
                />
            )}
            {hasGateway && usage.usedCount === 1 && (
                <EmptyState
                    icon={Users}
                    title="Share only what you choose"
                    message="Give someone the whole home, one room or just the front door, at the hours that you set."
                    actionLabel="Create an invite"
                    disabledReason={editDisabledReason}
                    onAction={inviteSheet.open}
                />
            )}
            {memberSheet.value && (
                <MemberSheet
                    key={`member-${memberSheet.openCount}`}
                    {...memberSheet.sheetProps}
                    membership={memberSheet.value}
                    gatewayIds={gatewayIds}
                />
            )}
            <InviteSheets
                key={`invite-${inviteSheet.openCount}`}
                {...inviteSheet.sheetProps}
                invite={inviteSheet.value}
            />
        </Screen>
    );
}
