// A gear-up in the main village needs a building of a certain level in the Builder Base.
import { levelRows } from './items.js';
import { HALL_ID } from './vocabulary.js';

/** The seconds until the furthest copy in `rows` has `level`, with its timer counted. */
function secondsToReach(item, level, rows) {
    const between = (from) => levelRows(item, from, level).reduce((sum, row) => sum + row[1], 0);
    const secondsOf = ({ level: from, timer }) =>
        timer && from < level ? timer.seconds + between(from + 1) : between(from);
    return Math.min(between(0), ...rows.filter(({ id }) => id === item.id).map(secondsOf));
}

/** Gives each gear-up whose building is too low its `wait`: the time to raise that, and its hall. */
export function holdGearUps(jobs, builderBaseRows, { upgradeDurations: items }) {
    for (const job of jobs) {
        if (job.task !== 'gearUp' || job.isRunning) continue;
        const { builderBuilding: id, builderBuildingLevel: level } = items[job.id].gearUp;
        // A curator may have retired the building, or asked for a level that it does not have.
        const hall = items[id]?.levels.find((row) => row[0] === level)?.[3];
        const own = hall && secondsToReach(items[id], level, builderBaseRows);
        if (!own) continue;

        const seconds = own + secondsToReach(items[HALL_ID.builder], hall, builderBaseRows);
        job.wait = { id, level, seconds };
    }
}
