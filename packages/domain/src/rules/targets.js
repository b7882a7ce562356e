/** Returns whether two actions or conditions refer to the same attribute of the same resource. */
export function hasSameTarget(first, second) {
    return ['resourceId', 'capability', 'attribute'].every((field) => first[field] === second[field]);
}
