import { Chip } from '../../components/Chip';
import { useLink } from '../../hooks/useLink';
import { LINK_APPEARANCE } from './linkAppearance';

/** Shows the link state of one hub or, without `hubId`, of the network. A network with no hub has none. */
export function LinkChip({ hubId }) {
    const { state, hasHub } = useLink(hubId);
    return hasHub ? <Chip {...LINK_APPEARANCE[state]} /> : null;
}
