import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { Wrench } from '../../components/icons';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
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
                            <Text key={name} selectable variant="caption" color={colors.statusWarning}>
                                {name}
                            </Text>
                        ))}
                    </Card>
                </Screen>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
