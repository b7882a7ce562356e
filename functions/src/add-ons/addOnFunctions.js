// SLOT
export function createAddOnFunctions() {
    return {};
}
