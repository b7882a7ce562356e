import { createContext, use } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** Returns the outside dependencies that the entry point gave to `registerApp`. */
export function useServices() {
    return use(ServicesContext);
}
