import { useMemo } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { ErrorState } from '../../../components/ErrorState';
import { Info, Share, TriangleAlert } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { SkeletonList } from '../../../components/SkeletonList';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { formatCount, joinDetails } from '../../../utils/formatText';
import { showErrorToast } from '../../../utils/toast';
import { SCOPE_APPEARANCES } from '../addOnAppearance';
import { formatByteCount } from '../formatByteCount';
import { JsonLine } from './JsonLine';
import { listJsonLines } from './listJsonLines';

const renderLine = ({ item }) => <JsonLine line={item} />;

function describeContent({ resources, updates }) {
    return updates ? formatCount(updates.length, 'update') : formatCount(resources.length, 'device');
}

/** Shows a payload, or a batch of them, in full. `query` is `{ data, error, refetch }`, and `children` come above it. */
export function PayloadSheet({
    isOpen,
    onClose,
    title,
    note,
    omissionLabel = 'Left out to stay within the size limit',
    query: { data: payload, error, refetch },
    children,
}) {
    const { sharing } = useServices();
    const json = useMemo(() => JSON.stringify(payload), [payload]);
    const lines = useMemo(() => (payload ? listJsonLines(payload) : []), [payload]);

    function sharePayload() {
        sharing
            .shareFile({ fileName: 'add-on-data.json', mimeType: 'application/json', text: json })
            .catch(showErrorToast);
    }

    const footer = (
        <ButtonRow>
            <Button label="Share" icon={Share} variant="secondary" isDisabled={!payload} onPress={sharePayload} />
            <Button label="Done" onPress={onClose} />
        </ButtonRow>
    );
    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={title}
            subtitle={payload && joinDetails(describeContent(payload), formatByteCount(json.length))}
            footer={footer}
            listProps={{
                data: lines,
                renderItem: renderLine,
                keyExtractor: (line, index) => String(index),
                initialNumToRender: 30,
                tabIndex: 0,
            }}
        >
            {children}
            {payload && (
                <Row gap={spacing.small} isWrapping>
                    {payload.scopes.map((scope) => {
                        const { icon, label, color } = SCOPE_APPEARANCES[scope];
                        return <Chip key={scope} icon={icon} label={label} color={color} />;
                    })}
                </Row>
            )}
            <Note icon={Info}>{note}</Note>
            {payload?.omittedResourceCount > 0 && (
                <Note icon={TriangleAlert} color={colors.statusWarning}>
                    {omissionLabel}: {formatCount(payload.omittedResourceCount, 'device')}.
                </Note>
            )}
            <Divider />
            {!payload &&
                (error ? <ErrorState error={error} onRetry={refetch} isCompact /> : <SkeletonList rowCount={4} />)}
        </Sheet>
    );
}
