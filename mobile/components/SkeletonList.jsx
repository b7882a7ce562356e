import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { Column } from './Column';
import { ListGroup } from './ListGroup';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

export function SkeletonList({ rowCount = 3 }) {
    return (
        <ListGroup accessible role="progressbar" aria-label="Loading">
            {Array.from({ length: rowCount }, (_, index) => (
                <Row key={index} style={styles.row}>
                    <Skeleton height={sizes.touchTarget} width={sizes.touchTarget} radius={radii.round} />
                    <Column gap={spacing.small} isFlexible>
                        <Skeleton height={14} width="55%" />
                        <Skeleton height={10} width="35%" />
                    </Column>
                </Row>
            ))}
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: spacing.gap },
});
