import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Compass } from '../../components/icons';
import { Screen } from '../../components/Screen';

export function NotFoundScreen({
    title = 'There’s nothing here',
    message = 'That link is incomplete or out of date.',
}) {
    return (
        <Screen style={styles.content}>
            <EmptyState
                isInactive
                icon={Compass}
                title={title}
                message={message}
                actionLabel="Go to your networks"
                onAction={() => router.dismissTo('/')}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { justifyContent: 'center' },
});
