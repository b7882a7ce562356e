// Each term with the words that mean it. A message reaches Chat control only as terms, numbers and aliases.

/** The terms that name a kind of device. A plural selects every match, where a singular asks which one. */
const KIND_WORDS = {
    light: { singular: 'light lamp bulb', plural: 'lights lamps bulbs lighting' },
    socket: { singular: 'socket plug outlet', plural: 'sockets plugs outlets' },
    fan: { singular: 'fan', plural: 'fans' },
    heater: { singular: 'heater', plural: 'heaters' },
    thermostat: { singular: 'thermostat radiator valve', plural: 'thermostats radiators valves heating heat' },
    door: { singular: 'door', plural: 'doors' },
    window: { singular: 'window', plural: 'windows' },
};

export const HEX_BY_COLOUR_TERM = {
    red: '#ff0000',
    orange: '#ff8000',
    yellow: '#ffff00',
    green: '#00ff00',
    blue: '#0000ff',
    purple: '#8000ff',
    pink: '#ff69b4',
    white: '#ffffff',
};

const WORDS_BY_TERM = {
    on: 'on start enable activate',
    off: 'off out stop disable deactivate kill',
    set: 'set',
    turn: 'turn switch put make change adjust shut',
    up: 'up raise increase higher',
    down: 'down lower decrease reduce',
    warmer: 'warmer hotter',
    cooler: 'cooler colder',
    brighter: 'brighter brighten',
    dimmer: 'dim darker',
    cool: 'cool cooling',
    by: 'by',
    question: 'is are was did does what whats how hows which any anything status state check show tell',
    all: 'all every everything everywhere both house home',
    temperature: 'temperature temp warm hot cold',
    humidity: 'humidity humid damp',
    power: 'power energy watts using use electricity',
    brightness: 'brightness bright level',
    percent: '% percent pct',
    degrees: '° degree degrees deg',
    celsius: 'c celsius',
    fahrenheit: 'f fahrenheit',
    lock: 'lock locks unlock arm disarm',
    locked: 'locked unlocked',
    open: 'open opened close closed',
    low: 'low slow',
    medium: 'medium',
    high: 'high fast',
    not: 'not dont never no except but unless without',
    at: 'at',
    later: 'when if until after before tomorrow tonight am pm : second seconds minute minutes min mins hour hours',
    and: 'and & then',
    help: 'help hello hi',
    filler:
        'the a an my our to in of for it its be i me you we can could would will please pls thanks thank hey ok now ' +
        'just bit little much still there currently right left turned switched room inside back again like want ' +
        'colour color speed here today ingle',
    ...Object.fromEntries(Object.keys(HEX_BY_COLOUR_TERM).map((term) => [term, term])),
};

const listEntries = (words, token) => words.split(' ').map((word) => [word, token]);
const listNumberEntries = (words, getNumber) =>
    words.split(' ').map((word, index) => [word, { number: getNumber(index) }]);

export const TOKENS_BY_WORD = new Map([
    ...Object.entries(WORDS_BY_TERM).flatMap(([term, words]) => listEntries(words, { term })),
    ...Object.entries(KIND_WORDS).flatMap(([kind, { singular, plural }]) => [
        ...listEntries(singular, { kind }),
        ...listEntries(plural, { kind, isPlural: true }),
    ]),
    ...listNumberEntries('zero one two three four five six seven eight nine ten', (index) => index),
    ...listNumberEntries(
        'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
        (index) => 11 + index,
    ),
    ...listNumberEntries('twenty thirty forty fifty sixty seventy eighty ninety hundred', (index) => 20 + 10 * index),
    ['half', { number: 50 }],
    ...listEntries('full max maximum', { number: 100 }),
]);
