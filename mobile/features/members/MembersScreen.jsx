import { useNetwork } from '../../hooks/useNetwork';
import { MemberListScreen } from './MemberListScreen';
import { OwnAccessScreen } from './OwnAccessScreen';

export function MembersScreen() {
    return useNetwork().isOwner ? <MemberListScreen /> : <OwnAccessScreen />;
}
