import { cloneJson } from '../services/cloneJson';

const isPlainObject = (value) => value?.constructor === Object;

function mergeFields(target, changes) {
    const entries = Object.entries(changes).map(([name, value]) => [
        name,
        isPlainObject(value) ? mergeFields(target?.[name], value) : value,
    ]);
    return { ...target, ...Object.fromEntries(entries) };
}

function matchesSource(path, document, { documentPath, collectionPath, collectionGroupId, filters = {} }) {
    const segments = path.split('/');
    const isInScope =
        path === documentPath ||
        segments.slice(0, -1).join('/') === collectionPath ||
        segments.at(-2) === collectionGroupId;
    return isInScope && Object.entries(filters).every(([name, value]) => document[name] === value);
}

/** Stands in for Firestore's documents and listeners. It has no security rules. */
export function createDocumentsFake() {
    const documentsByPath = new Map();
    const subscriptions = new Set();
    let isReachable = true;
    let withheldPathPattern = null;

    const isWithheld = ({ documentPath, collectionPath, collectionGroupId }) =>
        withheldPathPattern?.test(documentPath ?? collectionPath ?? collectionGroupId);

    function queryDocuments(source) {
        return [...documentsByPath]
            .filter(([path, document]) => matchesSource(path, document, source))
            .map(([path, document]) => cloneJson({ ...document, id: path.split('/').at(-1) }));
    }

    async function emitSnapshot(subscription) {
        await Promise.resolve();
        const documents = isReachable ? queryDocuments(subscription.source) : null;
        const json = JSON.stringify(documents);
        if (!subscriptions.has(subscription) || json === subscription.lastJson || isWithheld(subscription.source)) {
            return;
        }
        subscription.lastJson = json;
        if (documents) {
            subscription.onDocuments(documents);
        } else {
            subscription.onStale?.();
        }
    }

    /** `data` of null deletes the document. */
    function setDocument(path, data) {
        if (data === null) {
            documentsByPath.delete(path);
        } else {
            documentsByPath.set(path, data);
        }
        subscriptions.forEach(emitSnapshot);
    }

    return {
        queryDocuments,
        setDocument,
        getDocument: (path) => documentsByPath.get(path),
        updateDocument: (path, changes) => setDocument(path, mergeFields(documentsByPath.get(path), changes)),
        isReachable: () => isReachable,

        setReachable(nextIsReachable) {
            isReachable = nextIsReachable;
            subscriptions.forEach(emitSnapshot);
        },

        /** Withholds the snapshots of each source whose path matches `pathPattern`, until a call with null. */
        withholdSnapshots(pathPattern) {
            withheldPathPattern = pathPattern;
            subscriptions.forEach(emitSnapshot);
        },

        /** Cuts the internet without telling the listeners, as on a connection that stays open. */
        stallConnection() {
            isReachable = false;
        },

        async reconnect() {
            for (const subscription of subscriptions) {
                subscription.onStale?.();
                subscription.lastJson = JSON.stringify(null);
                emitSnapshot(subscription);
            }
        },

        subscribeToDocuments(source, handlers) {
            const subscription = { source, ...handlers };
            subscriptions.add(subscription);
            emitSnapshot(subscription);
            return () => subscriptions.delete(subscription);
        },
    };
}
