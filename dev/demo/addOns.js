// SLOT
export function setUp() {}
