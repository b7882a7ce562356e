import { colord } from 'colord';

export function withAlpha(color, alpha) {
    return colord(color).alpha(alpha).toRgbString();
}

const WHITE = '#FFFFFF';

export const colors = {
    screenBackground: '#09091A',
    cardBackground: '#13132A',
    elevatedBackground: '#1C1C3A',
    controlBackground: withAlpha(WHITE, 0.07),
    trackBackground: withAlpha(WHITE, 0.09),
    tabBarBackground: '#17172D',
    inactiveHomeTab: '#2A2550',
    toggleTrack: '#33334F',
    sheetHandle: '#45456A',
    cardBorder: withAlpha(WHITE, 0.08),
    strongBorder: withAlpha(WHITE, 0.2),
    scrim: withAlpha('#000000', 0.6),
    transparent: 'transparent',
    headerGradient: '#3A1A63',

    primaryText: WHITE,
    secondaryText: '#C5CAE0',
    mutedText: '#9199BA',
    accentText: '#C9A8F0',
    onFillText: '#09091A',

    accentFill: '#8947CA',
    heatAccent: '#FF7043',
    coolAccent: '#44C8CA',
    lightingAccent: '#FFD54F',
    statusGood: '#5CC98A',
    statusWarning: '#FFA726',
    statusAlert: '#FF6B6B',
    statusInfo: '#6DB8F7',

    brandStart: '#7B2FBE',
    brandMiddle: '#3981B9',
    brandEnd: '#44C8CA',
    dialTick: withAlpha(WHITE, 0.2),
    scheduleHome: '#FF7043',
    scheduleSleep: '#5B4BC4',
    scheduleAway: '#2F6F8F',
    qrBackground: WHITE,
    qrForeground: '#09091A',
};

export const gradients = {
    brand: [colors.brandStart, colors.brandMiddle, colors.brandEnd],
    accent: ['#602FBE', colors.brandStart],
    inactive: ['#433C4E', '#6E7C82'],
    heatDial: [colors.brandStart, colors.heatAccent, colors.statusWarning],
    coolDial: [colors.coolAccent, colors.brandMiddle, colors.brandStart],
    lighting: [colors.statusWarning, colors.lightingAccent],
    warning: ['#D1541F', '#E8921A'],
    alert: ['#B0245E', '#F2555A'],
    // The stops are 60° of hue apart.
    hue: ['#FF5C5C', '#FFF05C', '#5CFF7A', '#5CF0F0', '#5C6CFF', '#F05CFF', '#FF5C5C'],
    colourTemperature: ['#FFB65C', '#FFF4E5', '#BFDBFF'],
};

export const zoneTints = { violet: '#A05CE0', blue: '#4A7DE0', teal: '#3BB3B5', rose: '#D0609A', amber: '#D08A3C' };

export const swatches = {
    warmWhite: '#FFD9A0',
    neutralWhite: '#FFF4E5',
    coolWhite: '#DDEBFF',
    coral: '#FF8A65',
    lavender: '#B388FF',
    turquoise: '#44C8CA',
};

export const opacities = { tint: 0.13, disabled: 0.45 };

export const spacing = { hairline: 2, tiny: 4, small: 8, gap: 12, card: 16, gutter: 20, section: 28 };

export const radii = { tiny: 4, small: 8, medium: 14, card: 20, sheet: 30, round: 999 };

export const sizes = {
    touchTarget: 44,
    control: 56,
    icon: 20,
    smallIcon: 16,
    chipIcon: 13,
    tabBar: 72,
    contentWidth: 640,
    wideContentWidth: 1100,
};

// A header does not scroll, so at the full text size it would take a quarter of the screen.
export const MAX_HEADER_FONT_SCALE = 1.4;

export const durations = { pressMs: 100, stateChangeMs: 250, pulseMs: 900 };

// Android selects a custom font's weight by family name, not by `fontWeight`.
export const fontFamilies = {
    regular: 'Sora_400Regular',
    medium: 'Sora_500Medium',
    semiBold: 'Sora_600SemiBold',
    bold: 'Sora_700Bold',
    extraBold: 'Sora_800ExtraBold',
};

function createTextStyle(fontSize, lineHeight, weight, overrides) {
    return { fontSize, lineHeight, fontFamily: fontFamilies[weight], color: colors.primaryText, ...overrides };
}

const TABULAR_NUMERALS = { fontVariant: ['tabular-nums'] };

export const typography = {
    displayLarge: createTextStyle(60, 70, 'bold', { ...TABULAR_NUMERALS, letterSpacing: -2.5 }),
    display: createTextStyle(34, 42, 'extraBold', { letterSpacing: -1.4 }),
    valueLarge: createTextStyle(34, 42, 'bold', { ...TABULAR_NUMERALS, letterSpacing: -1 }),
    headline: createTextStyle(26, 33, 'bold', { letterSpacing: -0.5 }),
    title: createTextStyle(20, 26, 'bold', { letterSpacing: -0.3 }),
    bodyLarge: createTextStyle(17, 26, 'medium'),
    value: createTextStyle(16, 21, 'bold', { ...TABULAR_NUMERALS, letterSpacing: -0.3 }),
    subtitle: createTextStyle(15, 20, 'semiBold', { letterSpacing: -0.1 }),
    input: createTextStyle(15, 20, 'regular'),
    body: createTextStyle(14, 20, 'regular', { color: colors.secondaryText }),
    link: createTextStyle(13, 18, 'semiBold', { color: colors.accentText }),
    caption: createTextStyle(12, 17, 'regular', { color: colors.mutedText }),
    chip: createTextStyle(12, 16, 'semiBold'),
    overline: createTextStyle(12, 16, 'semiBold', {
        color: colors.mutedText,
        letterSpacing: 1.3,
        textTransform: 'uppercase',
    }),
    labelSmall: createTextStyle(11, 14, 'medium', { color: colors.mutedText }),
};

/** Returns the text and icon colour that has enough contrast on `fillColor`. */
export function getContentColor(fillColor) {
    const fill = colord(fillColor);
    return fill.isLight() && fill.alpha() === 1 ? colors.onFillText : colors.primaryText;
}

export function createGlowShadow(color, blurRadius = 22) {
    return `0 0 ${blurRadius}px ${withAlpha(color, 0.45)}`;
}
