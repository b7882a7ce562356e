import { Check, ClockAlert, Moon, SkipForward, X } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { usePreferences } from '../../../hooks/usePreferences';
import { useResource } from '../../../hooks/useResource';
import { describeResultGroup, groupResultsByResource } from './actionResults';
import { getResourceName } from './getResourceName';

const APPEARANCES_BY_OUTCOME = {
    confirmed: { icon: Check, color: colors.statusGood },
    queued: { icon: Moon, color: colors.statusInfo },
    skipped: { icon: SkipForward, color: colors.mutedText },
    unconfirmed: { icon: ClockAlert, color: colors.statusWarning, subtitleColor: colors.statusWarning },
    failed: { icon: X, color: colors.statusAlert, subtitleColor: colors.statusAlert },
};

function ResultRow({ group, ranAtMs }) {
    const resource = useResource(group.resourceId);
    const { temperatureUnit } = usePreferences();
    const subtitle = describeResultGroup(group, { resource, temperatureUnit, ranAtMs });

    return <ListRow {...APPEARANCES_BY_OUTCOME[group.outcome]} title={getResourceName(resource)} subtitle={subtitle} />;
}

/** Lists what happened to each device of a scene or rule, failures first. */
export function ActionResultList({ results, ranAtMs }) {
    return (
        <ListGroup>
            {groupResultsByResource(results).map((group) => (
                <ResultRow key={group.resourceId} group={group} ranAtMs={ranAtMs} />
            ))}
        </ListGroup>
    );
}
