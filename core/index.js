// The game's rules as pure functions, importable by plain Node.
export { RuleError } from './RuleError.js';
export { checkArmy, lowestHall } from './armies/checkArmy.js';
export { fitArmy } from './armies/fitArmy.js';
export { readDuration } from './durations.js';
export { oreForPiece } from './equipment/ore.js';
export { readArmyLink, writeArmyLink } from './links/armyLink.js';
export { readLayoutLink } from './links/layoutLink.js';
export { forecastMedals } from './medals/forecast.js';
export { readRoster } from './medals/roster.js';
export { applyPotions } from './potions/builderPotions.js';
export { bundledTables } from './tables/index.js';
export { readTag } from './tags.js';
export { planList, planNewHall, planVillage } from './upgrades/plans.js';
