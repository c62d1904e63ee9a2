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

    signIn: 'SignIn',

    console: 'Console',
    consoleShelf: 'ConsoleShelf',
    layoutEditor: 'LayoutEditor',
    armyEditor: 'ArmyEditor',
    importLayouts: 'ImportLayouts',
    attention: 'Attention',
    tables: 'Tables',
    tableRow: 'TableRow',
};
