const POLL_INTERVAL_MS = 500;

/** Stands in for mDNS by polling the list that `startDiscoveryServer` serves at `serverUrl`. */
export function createBrowserDiscovery(serverUrl) {
    function browseServices({ onService, onServiceLost, onPermissionDenied }) {
        let knownRecords = new Map();
        let isStopped = false;

        function reportChanges({ services, isPermissionDenied }) {
            if (isStopped) {
                return;
            }
            if (isPermissionDenied) {
                stopBrowsing();
                onPermissionDenied?.();
                return;
            }
            const previousRecords = knownRecords;
            knownRecords = new Map(services.map((service) => [service.id, JSON.stringify(service)]));
            const changedServices = services.filter(({ id }) => previousRecords.get(id) !== knownRecords.get(id));
            const lostIds = [...previousRecords.keys()].filter((id) => !knownRecords.has(id));
            changedServices.forEach((service) => onService(service));
            lostIds.forEach((id) => onServiceLost?.(id));
        }

        function pollServer() {
            fetch(serverUrl)
                .then((response) => response.json())
                .catch(() => ({ services: [] }))
                .then(reportChanges);
        }

        function stopBrowsing() {
            isStopped = true;
            clearInterval(intervalId);
        }

        const intervalId = setInterval(pollServer, POLL_INTERVAL_MS);
        pollServer();
        return stopBrowsing;
    }

    return { browse: browseServices };
}
