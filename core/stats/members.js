export const MEMBER_FIGURES = ['donations', 'trophies', 'gamesPoints', 'leagueStars'];

/** Members by one figure. Those for whom it is unknown come last in either direction. */
export function sortMembers(members, figure, isRising = false) {
    const isKnown = (member) => member[figure] !== null;
    const direction = isRising ? 1 : -1;
    return [
        ...members.filter(isKnown).sort((a, b) => direction * (a[figure] - b[figure])),
        ...members.filter((member) => !isKnown(member)),
    ];
}
