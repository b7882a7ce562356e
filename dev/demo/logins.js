const password = 'ingle-demo';

export const DEMO_LOGINS = {
    owner: { email: 'owner@example.com', password },
    member: { email: 'member@example.com', password },
};
