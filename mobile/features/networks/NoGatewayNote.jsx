import { Smartphone } from '../../components/icons';
import { Note } from '../../components/Note';

export function NoGatewayNote() {
    return (
        <Note icon={Smartphone}>
            Without a gateway, devices run on one phone. Sharing, remote control and rules while the app is closed need
            a gateway.
        </Note>
    );
}
