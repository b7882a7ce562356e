import { spacing } from '../constants/theme';
import { goBack } from '../utils/navigation';
import { Column } from './Column';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { ChevronLeft, Pencil, X } from './icons';
import { Row } from './Row';
import { Text } from './Text';

/** The header of a pushed screen. `children` are its actions. */
export function PageHeader({ title, subtitle, isModal, onBack = goBack, titleLabel, onTitlePress, children }) {
    return (
        <Row>
            <IconButton icon={isModal ? X : ChevronLeft} label={isModal ? 'Close' : 'Back'} onPress={onBack} />
            <Column gap={1} isFlexible>
                {Boolean(title) && (
                    <HeaderTitle
                        title={title}
                        variant="title"
                        numberOfLines={2}
                        icon={Pencil}
                        label={titleLabel ?? `Rename ${title}`}
                        onPress={onTitlePress}
                    />
                )}
                {Boolean(subtitle) && (
                    <Text variant="caption" numberOfLines={1}>
                        {subtitle}
                    </Text>
                )}
            </Column>
            {Boolean(children) && <Row gap={spacing.small}>{children}</Row>}
        </Row>
    );
}
