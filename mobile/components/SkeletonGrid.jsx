import { View } from 'react-native';
import { Grid } from './Grid';
import { Skeleton } from './Skeleton';

const ITEM_COUNT = 4;

export function SkeletonGrid({ itemHeight = 116 }) {
    return (
        <View accessible role="progressbar" aria-label="Loading">
            <Grid>
                {Array.from({ length: ITEM_COUNT }, (_, index) => (
                    <Skeleton key={index} height={itemHeight} />
                ))}
            </Grid>
        </View>
    );
}
