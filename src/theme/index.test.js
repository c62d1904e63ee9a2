import { THEME } from './index';

function luminance(hex) {
    const [red, green, blue] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255)
        .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
    const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

test.each(['light', 'dark'])(
    'every text colour of the %s theme meets WCAG AA on its grounds',
    (name) => {
        const theme = THEME[name];
        const tones = Object.values(theme.tones);
        const inks = [theme.ink, theme.inkSoft, ...tones.map(({ ink }) => ink)];
        const pairs = [
            ...inks.flatMap((ink) =>
                [theme.ground, theme.card, theme.sunken, theme.tabBar].map((ground) => [
                    ink,
                    ground,
                ]),
            ),
            ...tones.flatMap(({ ink, soft, fill }) => [
                [ink, soft],
                [theme.onFill, fill],
            ]),
            [theme.onFill, theme.primary],
            [theme.onBarSoft, theme.bar],
        ];
        expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
    },
);
