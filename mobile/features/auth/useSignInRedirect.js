import { router, useGlobalSearchParams, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

export const PUBLIC_ROUTE_NAMES = ['sign-in', 'reset-password', '+not-found'];

function resetStack(href) {
    // `canDismiss` would also count the stack of a network, which a sign-out has already unmounted.
    if (router.canGoBack()) {
        router.dismissAll();
    }
    router.replace(href);
}

/** Sends a signed-out user to the sign-in screen, and afterwards to the link that they had opened. */
export function useSignInRedirect(account) {
    const segments = useSegments();
    const params = useGlobalSearchParams();
    const destinationRef = useRef(null);
    const previousAccountRef = useRef(null);
    const isRedirectingRef = useRef(false);

    useEffect(() => {
        const previousAccount = previousAccountRef.current;
        const isPublicRoute = PUBLIC_ROUTE_NAMES.includes(segments[0]);
        const needsSignIn = !account && !isPublicRoute;
        if (needsSignIn && !isRedirectingRef.current) {
            // After a sign-out, the current route is the last user's and not a link to follow.
            const isLink = !previousAccount && segments.length > 0;
            destinationRef.current = isLink ? { pathname: `/${segments.join('/')}`, params } : null;
            resetStack('/sign-in');
        } else if (account && account !== previousAccount && segments[0] === 'sign-in') {
            resetStack('/');
            if (destinationRef.current) {
                router.push(destinationRef.current);
                destinationRef.current = null;
            }
        }
        previousAccountRef.current = account;
        isRedirectingRef.current = needsSignIn;
    }, [account, segments, params]);
}
