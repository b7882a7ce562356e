import { COLLECTION_NOTIFY_INTERVAL_MS, createItemStore } from './itemStore';

const createChange = (id, item = {}) => ({ collection: 'resources', id, item });
const listIds = (store) => store.listItems('resources').map(({ id }) => id);

function createStoreWithItems(ids) {
    const store = createItemStore((collection, item) => item);
    store.replaceSnapshot(
        'home',
        ids.map((id) => createChange(id)),
    );
    return store;
}

beforeEach(() => jest.useFakeTimers());

test('notifies only the listener of the changed item', () => {
    const store = createStoreWithItems(['lamp', 'lock']);
    const notifiedIds = [];
    listIds(store).forEach((id) => store.subscribeToItem('resources', id, () => notifiedIds.push(id)));

    store.applyChanges('home', [createChange('lamp', { name: 'Lamp' })]);

    expect(notifiedIds).toEqual(['lamp']);
});

test('notifies a collection listener at the start and the end of a burst of reports', () => {
    const store = createStoreWithItems(['meter']);
    const observedValues = [];
    store.subscribeToCollection('resources', () => observedValues.push(store.listItems('resources')[0].powerW));

    for (let powerW = 1; powerW <= 100; powerW += 1) {
        store.applyChanges('home', [createChange('meter', { powerW })]);
    }
    jest.advanceTimersByTime(5 * COLLECTION_NOTIFY_INTERVAL_MS);

    expect(observedValues).toEqual([1, 100]);
});

test('a snapshot replaces the items of its own hub only', () => {
    const store = createStoreWithItems(['lamp']);
    store.replaceSnapshot('workshop', [createChange('lathe')]);

    store.replaceSnapshot('home', [createChange('lock')]);

    expect(listIds(store)).toEqual(['lock', 'lathe']);
});

test('removes an item whose change is null', () => {
    const store = createStoreWithItems(['lamp', 'lock']);

    store.applyChanges('home', [createChange('lamp', null)]);

    expect(listIds(store)).toEqual(['lock']);
});

test('lists a device once while two hubs report it', () => {
    const store = createStoreWithItems(['lamp']);

    store.applyChanges('gateway', [createChange('lamp')]);

    expect(listIds(store)).toEqual(['lamp']);
});
