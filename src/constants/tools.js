import { SCREEN } from './screens';

/** The calculators, by the `tool` that a saved plan names. */
export const CALCULATORS = {
    upgrade: { screen: SCREEN.upgradeTime, icon: 'hammer', tone: 'violet' },
    medals: { screen: SCREEN.leagueMedals, icon: 'medal', tone: 'amber' },
    heroEquip: { screen: SCREEN.heroEquipment, icon: 'diamond', tone: 'blue' },
    potion: { screen: SCREEN.potions, icon: 'flask', tone: 'green' },
};
