export const HISTORY_ARCHIVE_ID = 'history-archive';
export const VOICE_BRIDGE_ID = 'voice-bridge';
export const CHAT_CONTROL_ID = 'chat-control';

/** The add-ons that ship with Ingle. `functionName` is the Cloud Function that serves a cloud add-on. */
export const BUILT_IN_ADD_ONS = [
    {
        id: 'energy-report',
        name: 'Energy report',
        tagline: 'Finds what uses power while you sleep',
        description:
            'See which devices use the most, what never switches off, and how this week compares with the last. ' +
            'With Climate it adds heating time. With Presence it shows what was used in empty rooms.',
        category: 'analytics',
        runtime: 'cloud',
        functionName: 'serveEnergyReport',
        scopes: ['energy', 'climate', 'presence'],
        history: { dayCount: 14, hourly: ['consumedKwh', 'powerW', 'heatingFraction', 'occupiedFraction'] },
    },
    {
        id: 'anomaly-watch',
        name: 'Anomaly watch',
        tagline: 'Notices when a device acts out of character',
        description:
            'It learns what each device usually reads at each hour, and points out what is far from that: ' +
            'a fridge that runs without a pause, a cellar that turns damp, a room that cools down.',
        category: 'ai',
        runtime: 'cloud',
        functionName: 'serveAnomalyWatch',
        scopes: ['energy', 'climate'],
        history: { dayCount: 15, hourly: ['powerW', 'temperatureC', 'humidityPercent'] },
        intervalHours: 6,
    },
    {
        id: 'routine-finder',
        name: 'Routine finder',
        tagline: 'Turns your habits into rules',
        description:
            'It looks for things that you do by hand at about the same time on most days, and suggests a rule ' +
            'for each. Nothing changes until you save the rule yourself.',
        category: 'learnedRules',
        runtime: 'cloud',
        functionName: 'serveRoutineFinder',
        scopes: ['climate', 'lighting'],
        history: { dayCount: 21, changes: 'manual' },
    },
    {
        id: HISTORY_ARCHIVE_ID,
        name: 'History archive',
        tagline: 'Keeps every reading for as long as you like',
        description:
            'Your gateway keeps detailed history for 30 days. This saves each day as a spreadsheet file on the ' +
            'gateway, where it stays. Share any day from your phone.',
        category: 'storage',
        runtime: 'gateway',
        scopes: ['energy', 'climate', 'lighting', 'presence', 'security', 'maintenance'],
        history: { dayCount: 1, changes: 'all' },
    },
    {
        id: VOICE_BRIDGE_ID,
        name: 'Voice bridge',
        tagline: 'Connects a voice assistant through Matter',
        description:
            'Your lights, switches and thermostats appear in an assistant that supports Matter, under names such ' +
            'as “Light 1”. The assistant’s maker can then see and store their state. Locks are never included.',
        category: 'bridge',
        runtime: 'gateway',
        scopes: ['climate', 'lighting', 'control'],
    },
    {
        id: CHAT_CONTROL_ID,
        name: 'Chat control',
        tagline: 'Tell your home what to do, in plain English',
        description:
            'Type “set the bedroom to 21” or “is the front door locked?”. It asks when it isn’t sure which device ' +
            'you mean, works without the internet, and never unlocks a door.',
        category: 'chat',
        runtime: 'phone',
        scopes: ['energy', 'climate', 'lighting', 'security', 'control'],
    },
].map((addOn) => ({ publisher: 'Ingle', ...addOn }));
