import { GridRow } from '../../components/GridRow';
import { ListScreen } from '../../components/ListScreen';
import { useColumnCount } from '../../hooks/useColumnCount';
import { splitIntoChunks } from '../../utils/arrays';
import { ResourceTile } from './ResourceTile';
import { SnapshotGate } from './SnapshotGate';

/** A screen with a virtualized grid of live tiles. */
export function TileGridScreen({ resourceIds, emptyState, ...screenProps }) {
    const columnCount = useColumnCount();

    const renderRow = ({ item: rowIds }) => (
        <GridRow columnCount={columnCount}>
            {rowIds.map((resourceId) => (
                <ResourceTile key={resourceId} resourceId={resourceId} />
            ))}
        </GridRow>
    );

    return (
        <ListScreen
            isWide
            data={splitIntoChunks(resourceIds, columnCount)}
            renderItem={renderRow}
            initialNumToRender={7}
            windowSize={5}
            ListEmptyComponent={<SnapshotGate>{emptyState}</SnapshotGate>}
            {...screenProps}
        />
    );
}
