import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { Card } from './Card';
import { Column } from './Column';
import { Grid } from './Grid';
import { Skeleton } from './Skeleton';

const ITEM_COUNT = 4;

export function SkeletonGrid() {
    return (
        <View accessible role="progressbar" aria-label="Loading">
            <Grid>
                {Array.from({ length: ITEM_COUNT }, (_, index) => (
                    <Card key={index} style={styles.item}>
                        <Skeleton height={sizes.touchTarget} width={sizes.touchTarget} radius={radii.round} />
                        <Column gap={spacing.small}>
                            <Skeleton height={14} width="70%" />
                            <Skeleton height={10} width="45%" />
                        </Column>
                    </Card>
                ))}
            </Grid>
        </View>
    );
}

const styles = StyleSheet.create({
    item: { minHeight: 116, justifyContent: 'space-between', gap: spacing.small },
});
