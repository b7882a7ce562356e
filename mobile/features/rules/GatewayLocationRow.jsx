import { roundToStep } from '@ingle/domain/numbers';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { MapPin, ShieldCheck } from '../../components/icons';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/Sheet';
import { SheetContext } from '../../components/SheetContext';
import { TextField } from '../../components/TextField';
import { colors, spacing } from '../../constants/theme';
import { useHubItem } from '../../hooks/useHubItem';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useSheet } from '../../hooks/useSheet';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { coordinatesTextSchema } from './parseCoordinates';

const locationFormSchema = z.object({ coordinates: coordinatesTextSchema });

function formatCoordinates({ latitude, longitude }) {
    return [latitude, longitude].map((degrees) => roundToStep(degrees, 0.01)).join(', ');
}

function LocationForm({ hubId, initialText, onSaved }) {
    const sendRequest = useHubRequest();
    const { control, submitForm, isSubmitting, submitError } = useSubmitForm({
        schema: locationFormSchema,
        defaultValues: { coordinates: initialText },
        onSubmit: (settings) => sendRequest(hubId, 'updateHubSettings', settings).then(onSaved),
    });

    return (
        <>
            <TextField
                control={control}
                name="coordinates"
                label="Latitude and longitude"
                placeholder="51.51, -0.13"
                hint="In a map app, press and hold your town, then copy the two numbers."
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
                autoFocus
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
            <Note icon={ShieldCheck} color={colors.statusGood}>
                It stays in your home. Members and add-ons never see it.
            </Note>
            <InlineError message={submitError?.message} />
            <Button label="Save location" isLoading={isSubmitting} onPress={submitForm} />
        </>
    );
}

/** Shows and edits the coordinates from which a hub computes sunrise and sunset. */
export function GatewayLocationRow({ hubId }) {
    const hubStatus = useHubItem('hubStatus', hubId);
    const text = hubStatus?.coordinates ? formatCoordinates(hubStatus.coordinates) : '';
    const sheet = useSheet();
    // Two modal sheets would hide each other from a screen reader, so inside one the form opens in place.
    const isInSheet = useContext(SheetContext) !== null;
    const form = <LocationForm hubId={hubId} initialText={text} onSaved={sheet.close} />;

    return (
        <View>
            <ListRow
                icon={MapPin}
                title="Location"
                subtitle="For sunrise and sunset"
                value={hubStatus ? text || 'Not set' : 'Unknown'}
                onPress={sheet.isOpen ? sheet.close : sheet.open}
            />
            {isInSheet ? (
                sheet.isOpen && <Column style={styles.inlineForm}>{form}</Column>
            ) : (
                <Sheet {...sheet.sheetProps} title="Location" subtitle="To work out sunrise and sunset">
                    {form}
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    inlineForm: { paddingBottom: spacing.card },
});
