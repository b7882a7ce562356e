import { MAX_MESSAGE_LENGTH } from '@ingle/domain/add-ons/chat/chatPayload';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ArrowUp } from '../../../components/icons';
import { InputField } from '../../../components/InputField';
import { useLink } from '../../../hooks/useLink';

export function ChatComposer({ onSend }) {
    const { isLoading: areDevicesLoading } = useLink();
    const [text, setText] = useState('');
    const message = text.trim();
    // A truncated message could mean something else, so the field has no `maxLength`.
    const isTooLong = message.length > MAX_MESSAGE_LENGTH;
    const canSend = message !== '' && !isTooLong && !areDevicesLoading;

    function submitMessage() {
        if (canSend) {
            onSend(message);
            setText('');
        }
    }

    return (
        <InputField
            label="Message"
            isLabelHidden
            placeholder="Ask or tell your home"
            value={text}
            errorMessage={isTooLong ? `Use ${MAX_MESSAGE_LENGTH} characters or fewer.` : undefined}
            enterKeyHint="send"
            submitBehavior="submit"
            onChangeText={setText}
            onSubmitEditing={submitMessage}
            trailing={
                <IconButton
                    icon={ArrowUp}
                    label="Send"
                    variant="primary"
                    isDisabled={!canSend}
                    onPress={submitMessage}
                />
            }
        />
    );
}
