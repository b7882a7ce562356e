/** Stands in for mDNS. `addService` and `setPermissionDenied` also apply to later browsers. */
export function createDiscoveryFake() {
    const browsers = new Set();
    const services = [];
    let isPermissionDenied = false;

    function reportState({ onService, onPermissionDenied }) {
        if (isPermissionDenied) {
            onPermissionDenied();
        } else {
            services.forEach((service) => onService(service));
        }
    }

    return {
        browse(browser) {
            browsers.add(browser);
            Promise.resolve(browser).then(reportState);
            return () => browsers.delete(browser);
        },
        addService(service) {
            services.push(service);
            browsers.forEach(reportState);
        },
        setPermissionDenied(isDenied) {
            isPermissionDenied = isDenied;
            browsers.forEach(reportState);
        },
    };
}
