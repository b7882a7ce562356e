import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { TriangleAlert } from '../../components/icons';
import { Screen } from '../../components/Screen';

export function CrashScreen({ retry }) {
    useEffect(() => {
        hideSplashScreen();
    }, []);

    return (
        <Screen style={styles.content}>
            <EmptyState
                isInactive
                icon={TriangleAlert}
                title="Something went wrong"
                message="The app ran into a problem. Your gateway keeps running your home in the meantime."
                actionLabel="Try again"
                onAction={retry}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { justifyContent: 'center' },
});
