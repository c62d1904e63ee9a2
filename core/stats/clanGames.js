// The game publishes no clan games points, only each player's lifetime total of them.

const [FIRST_DAY, LAST_DAY, HOUR_UTC] = [22, 28, 8];

/** The latest clan games that have begun, and when the ones before them ended, as ISO times. */
export function latestGames(now) {
    const on = (day, months) =>
        new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + months, day, HOUR_UTC));
    const months = now < on(FIRST_DAY, 0) ? -1 : 0;
    return {
        previousEndedAt: on(LAST_DAY, months - 1).toISOString(),
        startedAt: on(FIRST_DAY, months).toISOString(),
    };
}

/** Each member's last known total in `snapshots`, by tag, since names change. */
function lastTotals(snapshots) {
    const members = [...snapshots]
        .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt))
        .flatMap((snapshot) => snapshot.memberStats)
        .filter((member) => Number.isFinite(member.gamesTotal));
    return new Map(members.map((member) => [member.tag, member.gamesTotal]));
}

/**
 * The latest games as a clan's snapshots tell them. `pointsOf(tag)` is null for a member who was
 * not read both before and after the start, and `unknown` says why nobody's points are known.
 */
export function readClanGames(snapshots, now) {
    const { previousEndedAt, startedAt } = latestGames(now);
    const before = lastTotals(
        snapshots.filter(({ takenAt }) => takenAt >= previousEndedAt && takenAt <= startedAt),
    );
    const after = lastTotals(snapshots.filter(({ takenAt }) => takenAt > startedAt));

    function whyUnknown() {
        if (before.size === 0) return 'noEarlierReading';
        return after.size === 0 ? 'noLaterReading' : null;
    }
    return {
        startedAt,
        unknown: whyUnknown(),
        pointsOf: (tag) =>
            before.has(tag) && after.has(tag)
                ? Math.max(0, after.get(tag) - before.get(tag))
                : null,
    };
}
