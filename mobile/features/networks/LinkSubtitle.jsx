import { Text } from '../../components/Text';
import { MAX_HEADER_FONT_SCALE } from '../../constants/theme';
import { useLink } from '../../hooks/useLink';
import { LINK_APPEARANCE } from './linkAppearance';

/** Prefixes `text` with a link state other than local, in a header that is too narrow for a LinkChip and a button. */
export function LinkSubtitle({ hubId, text }) {
    const { state } = useLink(hubId);
    if (state === 'local') {
        return text;
    }
    const { label, color } = LINK_APPEARANCE[state];
    return (
        <>
            <Text variant="caption" weight="semiBold" color={color} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {label}
            </Text>
            {` · ${text}`}
        </>
    );
}
