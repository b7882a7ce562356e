const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders "Lamp 2" before "Lamp 10". On Hermes, `localeCompare` would construct a collator for each comparison. */
export function compareNames(first, second) {
    return collator.compare(first, second);
}
