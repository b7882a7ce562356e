/** Returns the greeting for the phone's local time at `nowMs`. */
export function getGreeting(nowMs) {
    const hour = new Date(nowMs).getHours();
    if (hour < 5 || hour >= 18) {
        return 'Good evening';
    }
    return hour < 12 ? 'Good morning' : 'Good afternoon';
}
