import { SCREEN } from './screens';

export const KIND_LOOK = {
    player: { screen: SCREEN.player, icon: 'person', tone: 'blue' },
    clan: { screen: SCREEN.clan, icon: 'people', tone: 'teal' },
};

/** `word` is the game's own term for a figure. One without it is named by `stats.<figure>`. */
export const FIGURE_LOOK = {
    trophies: { icon: 'trophy', tone: 'amber', word: 'trophies' },
    bestTrophies: { icon: 'ribbon', tone: 'amber', word: 'allTimeBest' },
    warStars: { icon: 'star', tone: 'red', word: 'warStarsWon' },
    donations: { icon: 'arrow-up-circle', tone: 'green', word: 'troopsDonated' },
    donationsReceived: { icon: 'arrow-down-circle', tone: 'blue', word: 'troopsReceived' },
    gamesPoints: { icon: 'game-controller', tone: 'blue', word: 'clanGames' },
    leagueStars: { icon: 'star', tone: 'red' },
};

export const ROLE_WORDS = {
    leader: 'leader',
    coLeader: 'coLeader',
    admin: 'elder',
    member: 'member',
};
