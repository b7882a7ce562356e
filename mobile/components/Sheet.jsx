import { Portal } from '@gorhom/portal';
import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { colors, durations, spacing } from '../constants/theme';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { Column } from './Column';
import { Row } from './Row';
import { SheetPanel } from './SheetPanel';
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

/** Closes an open sheet on Android back and when another screen covers the one that opened it. */
function useDismissal(isOpen, onClose) {
    const navigation = useContext(NavigationContext);
    const closeSheet = useEffectEvent(() => onClose());
    useAndroidBack(isOpen, onClose);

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

/** A bottom sheet as high as its content. With `listProps` it is tall, and `children` head a virtualized list. */
export function Sheet({ isOpen, onClose, title, subtitle, leading, isTitleCentered, ...panelProps }) {
    const panelKey = usePanelKey(Boolean(isOpen));
    const [dismissalCount, setDismissalCount] = useState(0);
    useDismissal(Boolean(isOpen), onClose);

    if (!isOpen && dismissalCount > 0) {
        setDismissalCount(0);
    }

    function handleDismissal() {
        onClose();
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
