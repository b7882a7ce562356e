import {
    Activity,
    Archive,
    BatteryMedium,
    Blocks,
    ChartColumn,
    Lightbulb,
    Lock,
    MessageCircle,
    Mic,
    Radar,
    SlidersHorizontal,
    Thermometer,
    WandSparkles,
    Zap,
} from '../../components/icons';
import { colors, gradients, zoneTints } from '../../constants/theme';
import { formatList } from '../../utils/formatText';

export const CATEGORY_APPEARANCES = {
    analytics: { label: 'Analytics', icon: ChartColumn, gradient: gradients.brand },
    bridge: { label: 'Voice', icon: Mic, gradient: [colors.scheduleSleep, zoneTints.blue] },
    storage: { label: 'Storage', icon: Archive, gradient: [colors.scheduleAway, zoneTints.teal] },
    ai: { label: 'AI', icon: Activity, gradient: gradients.warning },
    learnedRules: { label: 'Learned rules', icon: WandSparkles, gradient: [colors.brandStart, zoneTints.rose] },
    chat: { label: 'Chat', icon: MessageCircle, gradient: [colors.scheduleSleep, zoneTints.violet] },
};

const UNLISTED_APPEARANCE = { label: 'Other', icon: Blocks, gradient: gradients.inactive };

export const SCOPE_APPEARANCES = {
    energy: { label: 'Energy', icon: Zap, color: colors.lightingAccent, description: 'Power and use' },
    climate: { label: 'Climate', icon: Thermometer, color: colors.heatAccent, description: 'Heating, fans and air' },
    lighting: { label: 'Lighting', icon: Lightbulb, color: colors.lightingAccent, description: 'Lights and switches' },
    presence: { label: 'Presence', icon: Radar, color: colors.accentText, description: 'Motion and buttons' },
    security: { label: 'Security', icon: Lock, color: colors.coolAccent, description: 'Locks, doors, alarms' },
    maintenance: { label: 'Batteries', icon: BatteryMedium, color: colors.statusGood, description: 'Battery levels' },
    control: {
        label: 'Control',
        icon: SlidersHorizontal,
        color: colors.statusInfo,
        description: 'Change what it may see. Never locks or alarms.',
    },
};

export function getAddOnAppearance({ category }) {
    return CATEGORY_APPEARANCES[category] ?? UNLISTED_APPEARANCE;
}

/** Returns "Energy and Climate", or "Nothing". */
export function describeScopes(scopes) {
    return formatList(scopes.map((scope) => SCOPE_APPEARANCES[scope].label)) || 'Nothing';
}
