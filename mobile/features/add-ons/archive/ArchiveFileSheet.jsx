import { useState } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { Share, Tag } from '../../../components/icons';
import { InlineError } from '../../../components/InlineError';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { ToggleRow } from '../../../components/ToggleRow';
import { colors, typography } from '../../../constants/theme';
import { useHubQuery } from '../../../hooks/useHubQuery';
import { useHubRequest } from '../../../hooks/useHubRequest';
import { useSheetAction } from '../../../hooks/useSheetAction';
import { useServices } from '../../../services/ServicesContext';
import { formatLocalDate } from '../../../utils/formatTime';
import { formatByteCount } from '../formatByteCount';

const PREVIEW_LINE_COUNT = 8;

function FilePreview({ hubId, date }) {
    const { data: page, error, refetch } = useHubQuery(hubId, 'readArchiveFile', { date });
    if (error) {
        return <ErrorState error={error} onRetry={refetch} isCompact />;
    }
    return (
        <Card>
            {page ? (
                <ScrollView horizontal tabIndex={0}>
                    <Text variant="caption" color={colors.secondaryText}>
                        {page.text.split('\n', PREVIEW_LINE_COUNT).join('\n').trim()}
                    </Text>
                </ScrollView>
            ) : (
                <Skeleton height={PREVIEW_LINE_COUNT * typography.caption.lineHeight} />
            )}
        </Card>
    );
}

export function ArchiveFileSheet({ hubId, file: { date, byteCount }, isOpen, onClose }) {
    const { sharing } = useServices();
    const sendRequest = useHubRequest();
    const [includesNames, setIncludesNames] = useState(false);
    const { run, isRunning, errorMessage, closeSheet } = useSheetAction(shareFile, onClose);

    async function shareFile() {
        let text = '';
        let offset = 0;
        while (offset !== null) {
            const page = await sendRequest(hubId, 'readArchiveFile', { date, offset, includesNames });
            text += page.text;
            offset = page.nextOffset;
        }
        await sharing.shareFile({ fileName: `ingle-${date}.csv`, mimeType: 'text/csv', text });
    }

    return (
        <Sheet
            isOpen={isOpen}
            onClose={closeSheet}
            title={formatLocalDate(date)}
            subtitle={`Spreadsheet file (CSV) · ${formatByteCount(byteCount)}`}
            footer={<Button label="Share file" icon={Share} isLoading={isRunning} onPress={run} />}
        >
            <SectionHeader title="First lines, as saved" />
            <FilePreview hubId={hubId} date={date} />
            <ListGroup>
                <ToggleRow
                    icon={Tag}
                    title="Add device and room names"
                    subtitle="Only in the copy that you share"
                    value={includesNames}
                    onChange={setIncludesNames}
                />
            </ListGroup>
            <InlineError message={errorMessage} />
        </Sheet>
    );
}
