import { CalendarClock, Clock, CloudUpload, Hourglass, TriangleAlert, Workflow } from '../../components/icons';
import { colors } from '../../constants/theme';
import { useHubItem } from '../../hooks/useHubItem';
import { getResourceAppearance } from '../devices/resourceAppearance';
import { describeRuleStatus } from './wording/describeRuleStatus';

// A kind without an icon shows that of the rule's first device.
const APPEARANCES_BY_KIND = {
    countdown: { icon: Hourglass, color: colors.coolAccent },
    scheduled: { icon: CalendarClock, color: colors.accentText },
    outsideWindow: { icon: Clock, color: colors.accentText },
    problem: { icon: TriangleAlert, color: colors.statusWarning },
    unreceived: { icon: CloudUpload, color: colors.statusInfo },
    ready: { color: colors.statusGood },
    inactive: { color: colors.mutedText },
};

/** Returns the result of `describeRuleStatus` for the hub's live status, with an `icon` and a `color`. */
export function useRuleStatus(rule, home) {
    const description = describeRuleStatus(rule, useHubItem('ruleStatuses', rule.id), home);
    const resource = home.getResource([...rule.actions, ...rule.conditions][0]?.resourceId);
    const icon = resource ? getResourceAppearance(resource).icon : Workflow;
    return { icon, ...APPEARANCES_BY_KIND[description.kind], ...description };
}
