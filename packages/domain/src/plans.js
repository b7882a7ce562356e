/** Limits per network. `memberLimit` counts the owner and open invites. */
export const PLANS = {
    free: { deviceLimit: 10, memberLimit: 3, addOnLimit: 2, siteLimit: 1 },
    plus: { deviceLimit: 50, memberLimit: 8, addOnLimit: 6, siteLimit: 2 },
    pro: { deviceLimit: 500, memberLimit: 50, addOnLimit: 20, siteLimit: 10 },
};

export const PLAN_TIERS = Object.keys(PLANS);
export const MAX_FREE_NETWORKS_PER_OWNER = 2;
