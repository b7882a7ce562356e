export function isLoopbackHost(host) {
    return /^(localhost$|127\.|::1$)/.test(host);
}
