import { View } from 'react-native';
import { Grid } from './Grid';
import { Skeleton } from './Skeleton';

export function SkeletonGrid({ itemCount = 4, itemHeight = 116 }) {
    return (
        <View accessible role="progressbar" aria-label="Loading">
            <Grid>
                {Array.from({ length: itemCount }, (_, index) => (
                    <Skeleton key={index} height={itemHeight} />
                ))}
            </Grid>
        </View>
    );
}
