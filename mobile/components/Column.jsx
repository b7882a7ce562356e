import { View } from 'react-native';
import { spacing } from '../constants/theme';

export function Column({ gap = spacing.gap, align, isFlexible, style, ...viewProps }) {
    return <View style={[{ gap, alignItems: align }, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}
