import { idSchema, nameSchema } from '@ingle/domain/fields';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { PillGroup } from '../../components/PillGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { getZoneIcon } from '../zones/zoneIcons';

const schema = z.object({ name: nameSchema, zoneId: idSchema.nullable() });

/** Asks for a new device's name and zone. An error that `onSubmit({ name, zoneId })` throws is shown inline. */
export function NameAndZoneForm({
    initialName = '',
    initialZoneId = null,
    submitLabel = 'Add device',
    disabledReason,
    onSubmit,
    children,
}) {
    const zones = useCloudDocuments('zones');
    const { control, submitForm, isSubmitting, submitError } = useSubmitForm({
        schema,
        defaultValues: { name: initialName, zoneId: zones.find(({ id }) => id === initialZoneId)?.id ?? null },
        onSubmit,
    });
    const { field: zoneField } = useController({ control, name: 'zoneId' });
    const zoneOptions = zones.map((zone) => ({ value: zone.id, label: zone.name, icon: getZoneIcon(zone) }));

    return (
        <>
            <TextField control={control} name="name" label="Name" selectTextOnFocus enterKeyHint="done" />
            {zones.length > 0 && (
                <>
                    <SectionHeader title="Zone" />
                    <PillGroup
                        label="Zone"
                        options={[...zoneOptions, { value: null, label: 'Unassigned' }]}
                        value={zoneField.value}
                        onChange={zoneField.onChange}
                    />
                </>
            )}
            {children}
            <InlineError message={submitError?.message} />
            <Button
                label={submitLabel}
                isLoading={isSubmitting}
                disabledReason={isSubmitting ? undefined : disabledReason}
                onPress={submitForm}
            />
        </>
    );
}
