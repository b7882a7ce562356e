import { isResourceGranted } from '@ingle/domain/add-ons/scopes';
import { useRef } from 'react';
import { ListScreen } from '../../../components/ListScreen';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { useHubSelector } from '../../../hooks/useHubSelector';
import { usePreferences } from '../../../hooks/usePreferences';
import { useSheet } from '../../../hooks/useSheet';
import { SnapshotGate } from '../../devices/SnapshotGate';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { AddOnEmptyState } from '../AddOnEmptyState';
import { AddOnHeader } from '../AddOnHeader';
import { MessagePayloadSheet } from '../payload/MessagePayloadSheet';
import { NoDevicesResult } from '../results/ResultView';
import { ChatComposer } from './ChatComposer';
import { ChatExchange } from './ChatExchange';
import { listExamples } from './listExamples';
import { useChat } from './useChat';

function ChatIntroduction({ addOn, onSend }) {
    const { temperatureUnit } = usePreferences();
    const { grantedScopes } = addOn.installation;
    const { hasDevices, examples } = useHubSelector('resources', (resources) => ({
        hasDevices: resources.some((resource) => isResourceGranted(resource, grantedScopes)),
        examples: listExamples(resources, grantedScopes, temperatureUnit),
    }));
    if (!hasDevices) {
        return <NoDevicesResult addOn={addOn} />;
    }
    return (
        <AddOnEmptyState addOn={addOn} title="What would you like?" message="Use your own names for rooms and devices.">
            <Row gap={spacing.small} justify="center" isWrapping>
                {examples.map((text) => (
                    <Pill key={text} label={text} onPress={() => onSend(text)} />
                ))}
            </Row>
        </AddOnEmptyState>
    );
}

export function ChatScreen({ addOn }) {
    const { exchanges, sendMessage, executeCommands } = useChat(addOn.installation);
    const payloadSheet = useSheet();
    const listRef = useRef(null);

    function scrollToLatest() {
        if (exchanges.length > 0) {
            listRef.current?.getScrollResponder()?.scrollToEnd();
        }
    }

    return (
        <>
            <ListScreen
                ref={listRef}
                header={<AddOnHeader addOn={addOn} subtitle="Runs on this phone" />}
                footer={<ChatComposer onSend={sendMessage} />}
                data={exchanges}
                renderItem={({ item }) => (
                    <ChatExchange
                        exchange={item}
                        onChoose={(commands) => executeCommands(item.id, commands)}
                        onInspect={() => payloadSheet.open(item.payload)}
                    />
                )}
                onContentSizeChange={scrollToLatest}
                onLayout={scrollToLatest}
                ListHeaderComponent={<ConnectionBanner />}
                ListEmptyComponent={
                    <SnapshotGate>
                        <ChatIntroduction addOn={addOn} onSend={sendMessage} />
                    </SnapshotGate>
                }
            />
            <MessagePayloadSheet sheet={payloadSheet} />
        </>
    );
}
