import { PortalProvider } from '@gorhom/portal';

/** Hosts the sheets of its descendants. A sheet's content sees only the contexts above the nearest provider. */
export function SheetProvider({ children }) {
    return <PortalProvider>{children}</PortalProvider>;
}
