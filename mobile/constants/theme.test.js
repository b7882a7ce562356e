import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { colors, getContentColor } from './theme';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;

test.each(['mutedText', 'accentText', 'heatAccent', 'statusAlert', 'statusInfo'])(
    '%s is readable on the lightest surface',
    (name) => {
        expect(colord(colors[name]).contrast(colors.elevatedBackground)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
);

test.each([
    'accentFill',
    'heatAccent',
    'coolAccent',
    'lightingAccent',
    'statusAlert',
    'mutedText',
    'scheduleSleep',
    'scheduleAway',
])('the content colour of %s is readable on it', (name) => {
    expect(colord(getContentColor(colors[name])).contrast(colors[name])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
