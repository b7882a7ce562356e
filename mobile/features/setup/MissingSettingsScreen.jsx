import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { KeyRound, Wrench } from '../../components/icons';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { FONT_ASSETS } from '../../constants/fonts';
import { colors } from '../../constants/theme';

/** The root component of a build that has no Firebase configuration. */
export function MissingSettingsScreen({ missingNames }) {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    if (!areFontsLoaded && !fontError) {
        return null;
    }
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <StatusBar style="light" />
                <Screen>
                    <EmptyState
                        icon={Wrench}
                        title="This build isn’t set up yet"
                        message="Ingle needs a Firebase project for accounts. Add these settings to mobile/.env, as in .env.example, and build the app again."
                    />
                    <SectionHeader title="Missing" />
                    <Card>
                        {missingNames.map((name) => (
                            <Note key={name} icon={KeyRound} color={colors.statusWarning}>
                                {name}
                            </Note>
                        ))}
                    </Card>
                </Screen>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
