import { EmptyState } from '../../components/EmptyState';
import { getAddOnAppearance } from './addOnAppearance';

export function AddOnEmptyState({ addOn, ...stateProps }) {
    const { icon, gradient } = getAddOnAppearance(addOn);
    return <EmptyState icon={icon} gradient={gradient} {...stateProps} />;
}
