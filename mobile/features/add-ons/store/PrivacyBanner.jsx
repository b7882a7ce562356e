import { Banner } from '../../../components/Banner';
import { ShieldCheck } from '../../../components/icons';
import { colors } from '../../../constants/theme';

export function PrivacyBanner({ onPreview }) {
    return (
        <Banner
            icon={ShieldCheck}
            color={colors.statusGood}
            isTinted
            title="Never shared"
            message="Your name, e-mail, location, or the names of your rooms and devices."
            actionLabel={onPreview && 'See exactly what it gets'}
            onAction={onPreview}
            isActionBelow
        />
    );
}
