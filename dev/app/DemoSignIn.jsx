import { Button } from '@ingle/mobile/components/Button';
import { ButtonRow } from '@ingle/mobile/components/ButtonRow';
import { DEMO_LOGINS } from '../demo/logins';

export function DemoSignIn({ onSignIn }) {
    return (
        <ButtonRow>
            <Button label="Demo owner" variant="secondary" isCompact onPress={() => onSignIn(DEMO_LOGINS.owner)} />
            <Button label="Demo member" variant="secondary" isCompact onPress={() => onSignIn(DEMO_LOGINS.member)} />
        </ButtonRow>
    );
}
