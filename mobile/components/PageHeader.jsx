import { MAX_HEADER_FONT_SCALE, spacing } from '../constants/theme';
import { useIsTextExtraLarge } from '../hooks/useIsTextExtraLarge';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { goBack } from '../utils/navigation';
import { Column } from './Column';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { ChevronLeft, Pencil, X } from './icons';
import { Row } from './Row';
import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 28;

/** The header of a pushed screen. `children` are its actions. */
export function PageHeader({ title, subtitle, isModal, onBack = goBack, titleLabel, onTitlePress, children }) {
    const isTextLarge = useIsTextLarge();
    const isTextExtraLarge = useIsTextExtraLarge();

    return (
        <Row>
            <IconButton icon={isModal ? X : ChevronLeft} label={isModal ? 'Close' : 'Back'} onPress={onBack} />
            <Column gap={1} isFlexible>
                {Boolean(title) && (
                    <HeaderTitle
                        title={title}
                        variant={isTextExtraLarge || title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'}
                        icon={Pencil}
                        label={titleLabel ?? `Rename ${title}`}
                        onPress={onTitlePress}
                    />
                )}
                {Boolean(subtitle) && (
                    <Text
                        variant="caption"
                        numberOfLines={isTextLarge ? 2 : 1}
                        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                    >
                        {subtitle}
                    </Text>
                )}
            </Column>
            {Boolean(children) && <Row gap={spacing.small}>{children}</Row>}
        </Row>
    );
}
