import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Info } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { AddOnEmptyState } from '../AddOnEmptyState';
import { DeviceRow } from '../DeviceRow';

export function NotesResult({ addOn, result: { notes } }) {
    if (notes.length === 0) {
        return <AddOnEmptyState addOn={addOn} title="Nothing to report" message="What it finds appears here." />;
    }
    return (
        <>
            {notes.map(({ title, text, resourceId }, index) => (
                <Card key={index} style={styles.card}>
                    <Text variant="subtitle">{title}</Text>
                    {Boolean(text) && <Text>{text}</Text>}
                    {Boolean(resourceId) && <DeviceRow resourceId={resourceId} style={styles.device} />}
                </Card>
            ))}
            <Note icon={Info}>This text comes from {addOn.name}. Ingle hasn’t checked it.</Note>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.tiny },
    device: { marginBottom: -spacing.gap },
});
