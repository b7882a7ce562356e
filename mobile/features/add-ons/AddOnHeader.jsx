import { router } from 'expo-router';
import { IconButton } from '../../components/IconButton';
import { Settings } from '../../components/icons';
import { PageHeader } from '../../components/PageHeader';
import { useNetwork } from '../../hooks/useNetwork';

/** The header of an installed add-on's own screen. `children` are further actions. */
export function AddOnHeader({ addOn, subtitle, children }) {
    const { getPath } = useNetwork();
    return (
        <PageHeader title={addOn.name} subtitle={subtitle}>
            {children}
            <IconButton
                icon={Settings}
                label={`Manage ${addOn.name}`}
                onPress={() => router.push(getPath(`add-on/${addOn.id}/details`))}
            />
        </PageHeader>
    );
}
