import { Smartphone } from '../../components/icons';
import { Note } from '../../components/Note';

export function NoGatewayNote() {
    return (
        <Note icon={Smartphone}>
            Without a gateway, devices run on one phone. Add one to share them, control them from anywhere, and run
            rules with the app closed.
        </Note>
    );
}
