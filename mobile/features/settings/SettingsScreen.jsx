import { router } from 'expo-router';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Bell, LogOut, ShieldCheck, Smartphone, Thermometer } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { colors, sizes } from '../../constants/theme';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { useNetworks } from '../../hooks/useNetworks';
import { useSession } from '../../hooks/useSession';
import { useSheet } from '../../hooks/useSheet';
import { StaleBanner } from '../networks/StaleBanner';
import { BiometricUnlockRow } from './BiometricUnlockRow';
import { NetworkPlanCard } from './NetworkPlanCard';
import { useOptimisticPreferences } from './useOptimisticPreferences';

const UNIT_OPTIONS = [
    { value: 'C', label: '°C' },
    { value: 'F', label: '°F' },
];

export function SettingsScreen() {
    const { email, profile, signOut } = useSession();
    const [{ temperatureUnit }, changePreferences] = useOptimisticPreferences();
    const { isStale } = useCloudStatus();
    const { networks } = useNetworks();
    const signOutSheet = useSheet();

    return (
        <Screen header={<PageHeader title="Settings" />}>
            <StaleBanner />
            <ListGroup glow={colors.accentFill}>
                <ListRow
                    leading={<Avatar name={profile.displayName} size={sizes.control} />}
                    title={profile.displayName}
                    subtitle={email}
                    onPress={() => router.push('/settings/account')}
                />
            </ListGroup>
            <SectionHeader title="Preferences" />
            <ListGroup>
                <ListRow
                    icon={Thermometer}
                    color={colors.heatAccent}
                    title="Units"
                    trailing={
                        <SegmentedControl
                            label="Temperature unit"
                            isInline
                            options={UNIT_OPTIONS}
                            value={temperatureUnit}
                            onChange={(unit) => changePreferences({ temperatureUnit: unit })}
                            isDisabled={isStale}
                        />
                    }
                />
                <ListRow
                    icon={Bell}
                    color={colors.lightingAccent}
                    title="Notifications"
                    onPress={() => router.push('/settings/notifications')}
                />
            </ListGroup>
            <SectionHeader title="Privacy and security" />
            <ListGroup>
                <BiometricUnlockRow isDisabled={isStale} />
                <ListRow
                    icon={Smartphone}
                    color={colors.statusInfo}
                    title="Phones"
                    subtitle="Remove one that you’ve lost"
                    onPress={() => router.push('/settings/phones')}
                />
                <ListRow
                    icon={ShieldCheck}
                    color={colors.statusGood}
                    title="What is stored where"
                    onPress={() => router.push('/settings/privacy')}
                />
            </ListGroup>
            {networks.length > 0 && <SectionHeader title="Plan usage" />}
            {networks.map(({ network }) => (
                <NetworkPlanCard key={network.id} network={network} />
            ))}
            <Button label="Sign out" icon={LogOut} variant="secondary" onPress={signOutSheet.open} />
            <ConfirmSheet
                {...signOutSheet.sheetProps}
                title="Sign out?"
                message="Your gateway keeps your home running. Signing in again needs the internet."
                confirmLabel="Sign out"
                onConfirm={signOut}
            />
        </Screen>
    );
}
