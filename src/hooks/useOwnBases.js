export const useOwnBasePlaces = () => [];
