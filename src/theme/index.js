// Every colour and measure in the app. A test holds each text colour to WCAG AA on its grounds.

/** A tone has a `fill` under white text, and a `soft` ground for its `ink`, which also suits cards. */
const tone = (fill, light, dark) => ({
    light: { fill, ink: light[0], soft: light[1] },
    dark: { fill, ink: dark[0], soft: dark[1] },
});

const TONES = {
    violet: tone('#6e34db', ['#6229cc', '#ece4fc'], ['#d3bfff', '#45407f']),
    red: tone('#c0392b', ['#b02e21', '#fbe7e4'], ['#ffb8ae', '#5d3d48']),
    blue: tone('#1f6aa5', ['#1a5e93', '#e0eefa'], ['#a3d3fa', '#274f73']),
    green: tone('#1a7a48', ['#166b3f', '#def4e7'], ['#8fe6b4', '#245549']),
    amber: tone('#a85b00', ['#8a4b00', '#fdeed3'], ['#ffd089', '#574a35']),
    teal: tone('#0e766e', ['#0c665f', '#daf3f0'], ['#8ae2d8', '#20535c']),
    pink: tone('#b02f76', ['#a1256a', '#fbe4f0'], ['#ffb5da', '#573c60']),
    slate: tone('#4d6378', ['#465a6d', '#e1e7ea'], ['#d5dde3', '#26364a']),
};

const tonesFor = (scheme) =>
    Object.fromEntries(Object.entries(TONES).map(([name, shades]) => [name, shades[scheme]]));

const ON_BOTH = {
    onFill: '#ffffff',
    onFillFaint: 'rgba(255, 255, 255, 0.16)',
    onFillShade: 'rgba(0, 0, 0, 0.13)',
    onBarSoft: '#cfd8df',
    scrim: 'rgba(16, 24, 33, 0.62)',
    stage: '#16202a',
};

export const THEME = {
    light: {
        ...ON_BOTH,
        isDark: false,
        ground: '#ecf0f1',
        card: '#ffffff',
        sunken: '#e1e7ea',
        field: '#ffffff',
        bar: '#2c3e50',
        tabBar: '#ffffff',
        ink: '#2c3e50',
        inkSoft: '#546574',
        line: '#d5dcdf',
        fieldLine: '#7f8c8d',
        primary: '#6e34db',
        tones: tonesFor('light'),
    },
    dark: {
        ...ON_BOTH,
        isDark: true,
        ground: '#2c3e50',
        card: '#34495e',
        sunken: '#26364a',
        field: '#26364a',
        bar: '#22303f',
        tabBar: '#22303f',
        ink: '#f4f7f8',
        inkSoft: '#c3ccd3',
        line: '#4a6078',
        fieldLine: '#95a5a6',
        primary: '#7f4be8',
        tones: tonesFor('dark'),
    },
};

export const GAP = { tiny: 4, small: 8, medium: 15, large: 20, wide: 30, huge: 40 };
export const CORNER = { tiny: 4, small: 8, medium: 12, large: 15, round: 999 };
export const TYPE_SIZE = { display: 32, title: 24, heading: 20, body: 16, small: 14, caption: 12 };

export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const READING_WIDTH = 680;
export const GRID_WIDTH = 1280;

export const READING_COLUMN = { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' };
export const CARD_LIFT = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' };
