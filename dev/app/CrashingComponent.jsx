/** Throws while it renders, so that the preview shows the app's error boundary. */
export function CrashingComponent() {
    throw new Error('Simulated render failure');
}
