import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { IconButton } from '../../components/IconButton';
import { Trash2 } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { describeNode } from './describeNode';

function NodeRow({ node, onSetUp, onRemove }) {
    const { icon, color, title, subtitle } = describeNode(node);
    const isInterviewing = node.status === 'interviewing';
    const action =
        node.status === 'ready' ? (
            <Button label="Set up" aria-label={`Set up ${title}`} isCompact onPress={() => onSetUp(node)} />
        ) : (
            onRemove && <IconButton icon={Trash2} label={`Remove: ${title}`} onPress={() => onRemove(node)} />
        );

    return (
        <ListRow
            leading={<IconCircle icon={icon} color={color} isLoading={isInterviewing} />}
            title={title}
            subtitle={subtitle}
            trailing={action}
            aria-live="polite"
        />
    );
}

/** Nodes that have joined and are not set up. One in its interview can be removed only if it is not `isNew`. */
export function PendingNodeList({ nodes, isNew, onSetUp, onRemove }) {
    if (nodes.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={isNew ? 'Found' : 'Not set up yet'} />
            <ListGroup>
                {nodes.map((node) => (
                    <NodeRow
                        key={node.address}
                        node={node}
                        onSetUp={onSetUp}
                        onRemove={isNew && node.status === 'interviewing' ? undefined : onRemove}
                    />
                ))}
            </ListGroup>
        </>
    );
}
