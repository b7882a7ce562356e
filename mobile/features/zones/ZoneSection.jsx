import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { IconCircle } from '../../components/IconCircle';
import { Plus } from '../../components/icons';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useNetwork } from '../../hooks/useNetwork';
import { usePreferences } from '../../hooks/usePreferences';
import { useSheet } from '../../hooks/useSheet';
import { ZONE_CARD_HEIGHT, ZoneCard } from './ZoneCard';
import { ZoneFormSheet } from './ZoneFormSheet';
import { summarizeZones } from './zoneSummaries';

export function ZoneSection() {
    const { isOwner, canEdit, getPath } = useNetwork();
    const zones = useCloudDocuments('zones');
    const { temperatureUnit } = usePreferences();
    const summaries = useHubSelector('resources', (resources) => summarizeZones(resources, zones, temperatureUnit));
    const formSheet = useSheet();

    if (summaries.length === 0 && !canEdit) {
        return null;
    }
    return (
        <>
            <SectionHeader
                title="Zones"
                actionLabel={isOwner && zones.length > 0 && 'Edit'}
                isActionDisabled={!canEdit}
                onAction={() => router.push(getPath('zones/edit'))}
            />
            <Grid>
                {summaries.map((summary) => (
                    <ZoneCard key={summary.zone.id} {...summary} />
                ))}
                {canEdit && zones.length === 0 && (
                    <Card onPress={formSheet.open} style={styles.addCard}>
                        <IconCircle icon={Plus} />
                        <Text variant="link">Add a zone</Text>
                    </Card>
                )}
            </Grid>
            <ZoneFormSheet {...formSheet.sheetProps} />
        </>
    );
}

const styles = StyleSheet.create({
    addCard: {
        flexGrow: 1,
        minHeight: ZONE_CARD_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        borderStyle: 'dashed',
        borderColor: colors.strongBorder,
        backgroundColor: colors.transparent,
    },
});
