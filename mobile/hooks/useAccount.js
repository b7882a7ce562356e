import { createContext, use } from 'react';

export const AccountContext = createContext(null);

/** Returns the open account (services/session/account.js), which every route but the public ones has. */
export function useAccount() {
    return use(AccountContext);
}
