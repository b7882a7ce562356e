import { GradientIcon } from '../../components/GradientIcon';
import { getAddOnAppearance } from './addOnAppearance';

export function AddOnIcon({ addOn, size }) {
    const { icon, gradient } = getAddOnAppearance(addOn);
    return <GradientIcon icon={icon} gradient={gradient} size={size} isSquare />;
}
