import { getSum } from '@ingle/domain/numbers';
import { colors } from '../constants/theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const AVATAR_COLORS = [
    colors.accentText,
    colors.coolAccent,
    colors.lightingAccent,
    colors.statusInfo,
    colors.statusGood,
];

/** A person's initial, in a colour derived from the name. */
export function Avatar({ name, size }) {
    const characters = [...name];
    const color = AVATAR_COLORS[getSum(characters.map((character) => character.codePointAt(0))) % AVATAR_COLORS.length];
    return (
        <IconCircle color={color} size={size}>
            <Text variant={size > 50 ? 'title' : 'subtitle'} color={color} allowFontScaling={false}>
                {characters[0]?.toUpperCase()}
            </Text>
        </IconCircle>
    );
}
