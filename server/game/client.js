export const createGameClient = () => ({});
