import { answerMessage } from '@ingle/domain/add-ons/chat/answerMessage';
import { createChatPayload } from '@ingle/domain/add-ons/chat/chatPayload';
import { indexByAlias } from '@ingle/domain/add-ons/idMapping';
import { convertErrorToCommandResult } from '@ingle/protocol/commandResults';
import { useRef, useState } from 'react';
import { useCloudDocuments } from '../../../hooks/useCloudDocuments';
import { useNetworkSession } from '../../../hooks/useNetworkSession';
import { usePreferences } from '../../../hooks/usePreferences';

/**
 * Holds a conversation with Chat control, in memory. An exchange is `{ id, text, payload, answer }`. The answer's items
 * have real ids, and each command gains its `result` when the hub has answered.
 */
export function useChat(installation) {
    const { items: hubItems, addOnLog, sendRequest } = useNetworkSession();
    const zones = useCloudDocuments('zones');
    const { temperatureUnit } = usePreferences();
    const [exchanges, setExchanges] = useState([]);
    const lastExchangeId = useRef(0);

    function updateAnswer(exchangeId, getAnswer) {
        setExchanges((current) =>
            current.map((exchange) =>
                exchange.id === exchangeId ? { ...exchange, answer: getAnswer(exchange.answer) } : exchange,
            ),
        );
    }

    async function executeCommand(exchangeId, command) {
        const { hubId, ...action } = command;
        const params = { addOnId: installation.id, action };
        const result = await sendRequest(hubId, 'executeAddOnCommand', params).catch(convertErrorToCommandResult);
        updateAnswer(exchangeId, (answer) => ({
            ...answer,
            items: answer.items.map((item) => (item === command ? { ...item, result } : item)),
        }));
    }

    /** Also answers a `choice`, with the commands that the user picked. */
    function executeCommands(exchangeId, commands) {
        updateAnswer(exchangeId, () => ({ type: 'commands', items: commands }));
        commands.forEach((command) => executeCommand(exchangeId, command));
    }

    function sendMessage(text) {
        const resources = hubItems.listItems('resources');
        const payload = createChatPayload({ text, temperatureUnit, resources, zones }, installation);
        addOnLog.logDelivery(installation, payload);
        const resourcesByAlias = indexByAlias(installation.idKey, resources);
        const { items: aliasedItems = [], ...answer } = answerMessage(payload);
        const items = aliasedItems.map((item) => {
            const { id: resourceId, hubId } = resourcesByAlias.get(item.resourceId);
            return { ...item, resourceId, hubId };
        });
        lastExchangeId.current += 1;
        const id = lastExchangeId.current;
        setExchanges((current) => [...current, { id, text, payload, answer: { ...answer, items } }]);
        if (answer.type === 'commands') {
            executeCommands(id, items);
        }
    }

    return { exchanges, sendMessage, executeCommands };
}
