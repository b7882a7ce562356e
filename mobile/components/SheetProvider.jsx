import { PortalProvider } from '@gorhom/portal';
import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceCounter } from '../hooks/useReferenceCounter';

/** Holds the function with which an open sheet registers itself. It returns the function that ends that. */
export const OpenSheetContext = createContext(null);

/** Hosts the sheets of its descendants. A sheet's content sees only the contexts above the nearest provider. */
export function SheetProvider({ children }) {
    const [hasOpenSheet, registerOpenSheet] = useReferenceCounter();

    // Android ignores `aria-modal`, so TalkBack would otherwise reach the screen behind a sheet.
    return (
        <OpenSheetContext value={registerOpenSheet}>
            <PortalProvider>
                <View
                    collapsable={false}
                    importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
                    style={styles.content}
                >
                    {children}
                </View>
            </PortalProvider>
        </OpenSheetContext>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
