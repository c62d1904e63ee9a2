const nameOf = ({ name, tag, id }) => name || tag || id;

/** Highest hall first, in an order that a save does not disturb. */
export const inVillageOrder = (villages) =>
    [...villages].sort((a, b) => b.hall - a.hall || nameOf(a).localeCompare(nameOf(b)));

/** The village that was chosen on this device, or else the first. */
export const activeAmong = (villages, chosenId) =>
    villages.find(({ id }) => id === chosenId) ?? inVillageOrder(villages)[0];
