import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '../../components/Column';
import { HeroIcon } from '../../components/HeroIcon';
import { ShieldCheck } from '../../components/icons';
import { IngleMark } from '../../components/IngleMark';
import { Note } from '../../components/Note';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SlantedView } from '../../components/SlantedView';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useServices } from '../../services/ServicesContext';
import { SignInForm } from './SignInForm';

const HERO_SIZES = { regular: 192, compact: 112 };
const MIN_REGULAR_HEIGHT = 740;

export function SignInScreen() {
    const { sessionManager } = useServices();
    const [isRenewal] = useState(() => sessionManager.store.getState().account !== null);
    const [mode, setMode] = useState('signIn');
    const { height } = useWindowDimensions();
    const isKeyboardVisible = useIsKeyboardVisible();
    const isCompact = mode === 'signUp' || height < MIN_REGULAR_HEIGHT;

    return (
        <Screen header={isRenewal && <PageHeader isModal />} style={styles.screen}>
            <View style={styles.body}>
                {/* The picture would push the form’s button behind the keyboard. */}
                {!isKeyboardVisible && (
                    <Column align="center" gap={spacing.tiny} style={styles.brand}>
                        <HeroIcon icon={IngleMark} size={isCompact ? HERO_SIZES.compact : HERO_SIZES.regular} />
                        <SlantedView>
                            <Text role="heading" aria-level={1} variant="display">
                                Ingle
                            </Text>
                        </SlantedView>
                        <Text color={colors.mutedText} isCentered>
                            Your home runs at home.
                        </Text>
                    </Column>
                )}
                <SignInForm mode={mode} onModeChange={setMode} />
            </View>
            <Note icon={ShieldCheck} color={colors.statusGood} isCentered>
                Your home’s data stays on your own devices.
            </Note>
        </Screen>
    );
}

const styles = StyleSheet.create({
    screen: { maxWidth: 460 },
    body: { flexGrow: 1, justifyContent: 'center', gap: spacing.gap },
    brand: { marginBottom: spacing.gap },
});
