import { isOwner } from '@ingle/domain/access';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../utils/formatText';
import { describeGrantScope, describeGrantTimes } from './describeGrant';

/** A member as the owner sees them. */
export function MemberRow({ membership, home, onPress }) {
    const avatar = <Avatar name={membership.displayName} />;
    const scope = describeGrantScope(membership, home);

    if (isOwner(membership)) {
        return <ListRow leading={avatar} title="You" subtitle={scope} detail={<Chip label="Owner" />} />;
    }
    return (
        <ListRow
            leading={avatar}
            title={membership.displayName}
            subtitle={joinDetails(scope, !membership.canControl && 'view only', describeGrantTimes(membership, home))}
            onPress={onPress}
        />
    );
}
