const EXPECTED_ERROR_PATTERNS = [
    // Chromium and Firestore log these whenever a request fails or is refused, which many tests cause on purpose.
    /^Failed to load resource/,
    /^WebSocket connection to .* failed/,
    /Could not reach Cloud Firestore backend/,
    // React logs the error that the `hasRenderFailure` preview option throws.
    /^Error: Simulated render failure/,
];

/** Returns an array that receives the uncaught exceptions and console errors of `page`. */
export function recordConsoleErrors(page) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack || error.message));
    page.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_ERROR_PATTERNS.some((pattern) => pattern.test(message.text()))) {
            errors.push(message.text());
        }
    });
    return errors;
}
