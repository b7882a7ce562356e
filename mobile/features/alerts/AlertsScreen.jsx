import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Bell, CloudOff, Settings } from '../../components/icons';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ListScreen } from '../../components/ListScreen';
import { PageHeader } from '../../components/PageHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { spacing } from '../../constants/theme';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { AlertRow } from './AlertRow';
import { listAlertRows } from './listAlertRows';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { useAlerts } from './useAlerts';
import { useMarkAlertsRead } from './useMarkAlertsRead';

function AlertsPlaceholder() {
    const { state, isLoading } = useLink();
    if (state === 'offline') {
        const message = 'Anything new will show here once your home can be reached.';
        return <EmptyState icon={CloudOff} isInactive title="Can’t check for alerts" message={message} />;
    }
    if (isLoading) {
        return <SkeletonList rowCount={4} />;
    }
    const message = 'Alarms, low batteries and devices that go offline will show here.';
    return <EmptyState icon={Bell} title="All quiet" message={message} />;
}

export function AlertsScreen() {
    const { network } = useNetwork();
    const alerts = useAlerts();
    const newAlertIds = useMarkAlertsRead(alerts);
    const nowMs = useNow();

    function renderRow({ item: { alert, sectionTitle, isFirst, isLast }, index }) {
        return (
            <>
                {isFirst && (
                    <SectionHeader title={sectionTitle} style={[styles.header, index > 0 && styles.laterHeader]} />
                )}
                <ListGroupItem isFirst={isFirst} isLast={isLast}>
                    <AlertRow alert={alert} isNew={newAlertIds.includes(alert.id)} nowMs={nowMs} />
                </ListGroupItem>
            </>
        );
    }

    return (
        <ListScreen
            header={
                <PageHeader title="Alerts" subtitle={network.name}>
                    <IconButton
                        icon={Settings}
                        label="Notification settings"
                        onPress={() => router.push('/settings/notifications')}
                    />
                </PageHeader>
            }
            data={listAlertRows(alerts)}
            keyExtractor={({ alert }) => alert.id}
            renderItem={renderRow}
            ItemSeparatorComponent={null}
            ListHeaderComponent={
                <>
                    <ConnectionBanner />
                    <NotificationPermissionBanner />
                </>
            }
            ListEmptyComponent={AlertsPlaceholder}
        />
    );
}

const styles = StyleSheet.create({
    header: { marginBottom: spacing.gap },
    laterHeader: { marginTop: spacing.gutter },
});
