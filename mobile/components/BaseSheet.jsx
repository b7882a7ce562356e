import { Portal } from '@gorhom/portal';
import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { colors, durations, spacing } from '../constants/theme';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { Column } from './Column';
import { Row } from './Row';
import { SheetPanel } from './SheetPanel';
import { OpenSheetContext } from './SheetProvider';
import { Text } from './Text';

/** Returns a key that is new for each opening, or null once the closing animation has ended. */
function usePanelKey(isOpen) {
    const sheetId = useId();
    const [state, setState] = useState({ wasOpen: isOpen, isClosing: false, openCount: 0 });

    if (state.wasOpen !== isOpen) {
        setState({ wasOpen: isOpen, isClosing: !isOpen, openCount: state.openCount + Number(isOpen) });
    }

    useEffect(() => {
        if (!state.isClosing) {
            return undefined;
        }
        const timeout = setTimeout(() => setState({ ...state, isClosing: false }), durations.stateChangeMs);
        return () => clearTimeout(timeout);
    }, [state]);

    return isOpen || state.isClosing ? `${sheetId}-${state.openCount}` : null;
}

/** Hides the screen and its keyboard behind an open sheet, and closes the sheet when another screen takes the focus. */
function useModalBehavior(isOpen, onClose) {
    const registerOpenSheet = useContext(OpenSheetContext);
    const navigation = useContext(NavigationContext);
    const closeSheet = useEffectEvent(() => onClose());

    useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen, registerOpenSheet]);

    useEffect(() => {
        if (!isOpen) {
            return undefined;
        }
        Keyboard.dismiss();
        const removeBlurListener = navigation?.addListener('blur', () => closeSheet());
        return () => {
            Keyboard.dismiss();
            removeBlurListener?.();
        };
    }, [isOpen, navigation]);
}

/** A `Sheet` without the question about changes. A swipe, the backdrop and Android back call `onDismiss`. */
export function BaseSheet({
    isOpen,
    onClose,
    onDismiss = onClose,
    title,
    subtitle,
    leading,
    isTitleCentered,
    ...panelProps
}) {
    const panelKey = usePanelKey(Boolean(isOpen));
    const [dismissalCount, setDismissalCount] = useState(0);
    useModalBehavior(Boolean(isOpen), onClose);
    useAndroidBack(Boolean(isOpen), onDismiss);

    if (!isOpen && dismissalCount > 0) {
        setDismissalCount(0);
    }

    function handleDismissal() {
        onDismiss();
        setDismissalCount(dismissalCount + 1);
    }

    if (panelKey === null) {
        return null;
    }
    const header = (
        <Row>
            {leading}
            <Column gap={spacing.hairline} isFlexible>
                <Text role="heading" aria-level={2} variant="title" isCentered={isTitleCentered}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant={leading ? 'caption' : 'body'} color={colors.mutedText} isCentered={isTitleCentered}>
                        {subtitle}
                    </Text>
                )}
            </Column>
        </Row>
    );
    return (
        <Portal>
            <SheetPanel
                key={panelKey}
                isOpen={Boolean(isOpen)}
                dismissalCount={dismissalCount}
                onDismiss={handleDismissal}
                label={title}
                header={header}
                {...panelProps}
            />
        </Portal>
    );
}
