import { Blocks, CalendarClock, Flame, Hand, Radio, Sparkles, Workflow } from '../../components/icons';

// `unnamed` applies to a source that was deleted, or that the viewer's grant does not include.
const CAUSES = {
    member: { icon: Hand, prefix: 'By', unnamed: 'By another member' },
    scene: { icon: Sparkles, prefix: 'By the scene', unnamed: 'By a scene' },
    rule: { icon: Workflow, prefix: 'By the rule', unnamed: 'By a rule' },
    program: { icon: CalendarClock, unnamed: 'By the schedule' },
    thermostat: { icon: Flame, prefix: 'By', unnamed: 'By a thermostat' },
    addOn: { icon: Blocks, prefix: 'By the add-on', unnamed: 'By an add-on' },
    device: { icon: Radio, unnamed: 'At the device' },
};

/** Returns who or what caused a change. `cause` is `{ type, id?, name? }`, and `userId` is the signed-in user's. */
export function describeCause(cause, userId) {
    if (cause.type === 'member' && cause.id === userId) {
        return 'By you';
    }
    const { prefix, unnamed } = CAUSES[cause.type];
    return prefix && cause.name ? `${prefix} ${cause.name}` : unnamed;
}

export function getCauseIcon(cause) {
    return CAUSES[cause.type].icon;
}
