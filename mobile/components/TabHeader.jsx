import { MAX_HEADER_FONT_SCALE, spacing } from '../constants/theme';
import { Column } from './Column';
import { HeaderTitle } from './HeaderTitle';
import { ChevronDown } from './icons';
import { Row } from './Row';
import { Text } from './Text';

const MAX_DISPLAY_TITLE_LENGTH = 11;

/** The large slanted title of a top-level screen. `children` are its actions. */
export function TabHeader({ eyebrow, title, titleLabel, onTitlePress, children }) {
    return (
        <Row gap={spacing.small}>
            <Column gap={0} isFlexible>
                {Boolean(eyebrow) && (
                    <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                        {eyebrow}
                    </Text>
                )}
                <HeaderTitle
                    title={title}
                    variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
                    icon={ChevronDown}
                    label={titleLabel}
                    onPress={onTitlePress}
                />
            </Column>
            {children}
        </Row>
    );
}
