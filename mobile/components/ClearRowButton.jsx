import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { X } from './icons';

/** Clears the value of the list row `title`. Its icon is aligned with the chevrons of other rows. */
export function ClearRowButton({ title, onPress }) {
    return <IconButton variant="plain" icon={X} label={`Clear ${title}`} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
    button: { alignItems: 'flex-end' },
});
