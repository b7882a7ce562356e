/** Maps a subject and a name to an id in the `series` table. Clear the cache after a rollback or a deletion. */
export function createSeriesIndex(database) {
    const findStatement = database.prepare('SELECT id FROM series WHERE subject_id = ? AND name = ?').pluck();
    const addStatement = database.prepare('INSERT INTO series (subject_id, name) VALUES (?, ?)');
    const idsBySubjectId = new Map();

    function findSeriesId(subjectId, name) {
        return findStatement.get(subjectId, name) ?? null;
    }

    /** Adds the series if it does not exist. */
    function resolveSeriesId(subjectId, name) {
        if (!idsBySubjectId.has(subjectId)) {
            idsBySubjectId.set(subjectId, new Map());
        }
        const idsByName = idsBySubjectId.get(subjectId);
        if (!idsByName.has(name)) {
            idsByName.set(name, findSeriesId(subjectId, name) ?? addStatement.run(subjectId, name).lastInsertRowid);
        }
        return idsByName.get(name);
    }

    return { findSeriesId, resolveSeriesId, clearSeriesCache: () => idsBySubjectId.clear() };
}
