import { MAX_NAME_LENGTH } from '@ingle/domain/fields';

/** Returns the name of a duplicated scene or rule, which stays the same when the suffix does not fit. */
export function getCopyName(name) {
    const copyName = `${name} copy`;
    return copyName.length <= MAX_NAME_LENGTH ? copyName : name;
}
