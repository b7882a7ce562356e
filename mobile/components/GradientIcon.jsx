import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, gradients, radii } from '../constants/theme';

export function GradientIcon({ icon: Icon, size = 52, gradient = gradients.brand, isSquare, style, children }) {
    const shape = { width: size, height: size, borderRadius: isSquare ? radii.medium : size / 2 };
    return (
        <LinearGradient
            colors={gradient}
            start={{ x: 0.1, y: 0.1 }}
            end={{ x: 0.9, y: 0.9 }}
            style={[styles.icon, shape, style]}
        >
            {Icon && <Icon size={size * 0.46} color={colors.primaryText} />}
            {children}
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    icon: { alignItems: 'center', justifyContent: 'center' },
});
