import Svg, { Path } from 'react-native-svg';
import { colors } from '../constants/theme';

// The mark has finer detail than an icon, so it is drawn larger than the requested size.
const OPTICAL_SCALE = 1.3;

/** Ingle's mark: a flame inside a house outline. It takes the same props as an icon. */
export function IngleMark({ size, color = colors.primaryText }) {
    return (
        <Svg width={size * OPTICAL_SCALE} height={size * OPTICAL_SCALE} viewBox="0 0 48 48">
            <Path
                d="M7 20.4a5 5 0 0 1 1.8-3.85l12-10a5 5 0 0 1 6.4 0l12 10A5 5 0 0 1 41 20.4V36a5 5 0 0 1-5 5H12a5 5 0 0 1-5-5z"
                fill="none"
                stroke={color}
                strokeWidth={3}
            />
            <Path
                d="M24.6 14.5c.5 3 2.1 4.9 3.9 6.8 1.7 1.8 3.1 3.9 3.1 6.7a7.6 7.6 0 0 1-15.2 0c0-1.9.6-3.5 1.8-4.9.4 1.5 1.2 2.5 2.4 3-1-4.5.4-8.7 4-11.6z"
                fill={color}
            />
        </Svg>
    );
}
