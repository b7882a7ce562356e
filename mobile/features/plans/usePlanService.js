import { useCloud } from '../../hooks/useCloud';
import { useNetwork } from '../../hooks/useNetwork';
import { useServices } from '../../services/ServicesContext';
import { usePlanUsage } from './usePlanUsage';

/** The plan interface of the open network. */
export function usePlanService() {
    const { billing } = useServices();
    const { network } = useNetwork();
    const { callFunction } = useCloud();
    const usage = usePlanUsage();

    return {
        canPurchase: billing.isAvailable,
        getPlan: () => ({ planTier: network.planTier, usage }),

        /** The plan changes only when the server has verified the store's receipt. */
        async purchase(planTier) {
            await callFunction('confirmPurchase', { receipt: await billing.purchase(planTier) });
        },
    };
}
