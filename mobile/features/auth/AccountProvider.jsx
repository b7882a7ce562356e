import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { AccountContext } from '../../hooks/useAccount';
import { useServices } from '../../services/ServicesContext';

/** Renders `children` only while an account is open, so that none of them sees a sign-out. */
export function AccountProvider({ children }) {
    const account = useStore(useServices().sessionManager.store, (state) => state.account);
    if (!account) {
        return null;
    }
    return (
        <AccountContext key={account.userId} value={account}>
            <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
        </AccountContext>
    );
}
