import { View } from 'react-native';
import { spacing } from '../constants/theme';

export function Row({ gap = spacing.gap, align = 'center', justify, isWrapping, style, ...viewProps }) {
    const layout = { flexDirection: 'row', gap, alignItems: align, justifyContent: justify };
    return <View style={[layout, isWrapping && { flexWrap: 'wrap' }, style]} {...viewProps} />;
}
