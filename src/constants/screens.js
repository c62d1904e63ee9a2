// Screen names, so that a typo fails at once instead of navigating nowhere.
export const SCREEN = {
    tabs: 'Tabs',
    layouts: 'Layouts',
    armies: 'Armies',
    stats: 'Stats',
    tools: 'Tools',
    settings: 'Settings',

    layoutDetail: 'LayoutDetail',
    favourites: 'Favourites',

    addBase: 'AddBase',
    ownBase: 'OwnBase',
    shareSet: 'ShareSet',
    sharedSet: 'SharedSet',
    submit: 'Submit',
    submissions: 'Submissions',

    armyDetail: 'ArmyDetail',
    armyCheck: 'ArmyCheck',
    armyBuilder: 'ArmyBuilder',
    myArmies: 'MyArmies',

    player: 'Player',
    clan: 'Clan',
    reminders: 'Reminders',

    upgradeTime: 'UpgradeTime',
    leagueMedals: 'LeagueMedals',
    heroEquipment: 'HeroEquipment',
    potions: 'Potions',
    translate: 'Translate',
    plans: 'Plans',
    villages: 'Villages',

    signIn: 'SignIn',
    changePassword: 'ChangePassword',
    becomeCurator: 'BecomeCurator',

    console: 'Console',
    consoleShelf: 'ConsoleShelf',
    layoutEditor: 'LayoutEditor',
    armyEditor: 'ArmyEditor',
    importLayouts: 'ImportLayouts',
    attention: 'Attention',
    reviewQueue: 'ReviewQueue',
    coverage: 'Coverage',
    pictureDownloads: 'PictureDownloads',
    tables: 'Tables',
    tableRow: 'TableRow',
};
