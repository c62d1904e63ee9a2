// Where a history's points lie on a chart, apart from how the chart is painted.

const GRID_STEPS = 4;

/** Round whole values from under the lowest point to over the highest. */
export function gridValues(points) {
    const values = points.map((point) => point.value);
    const [lowest, highest] = [Math.min(...values), Math.max(...values)];
    const least = Math.max(1, (highest - lowest) / GRID_STEPS);
    const power = 10 ** Math.floor(Math.log10(least));
    const step = [1, 2, 5, 10].map((times) => times * power).find((size) => size >= least);

    const first = Math.floor(lowest / step);
    const steps = Math.max(1, Math.ceil(highest / step) - first);
    return Array.from({ length: steps + 1 }, (_, index) => (first + index) * step);
}

/**
 * Lays two or more points out by time, `inset` from the edges of a box. The line is cut into
 * `runs` at each reset, so that a reset is never drawn as a fall.
 */
export function layOutChart(points, { width, height, inset }) {
    const grid = gridValues(points);
    const along = (value, from, to, length) =>
        inset + ((value - from) / (to - from || 1)) * (length - 2 * inset);
    const yOf = (value) => along(value, grid.at(-1), grid[0], height);
    const [start, end] = [points[0], points.at(-1)].map(({ takenAt }) => Date.parse(takenAt));

    const runs = [];
    for (const { takenAt, value, isReset } of points) {
        if (isReset || runs.length === 0) runs.push([]);
        runs.at(-1).push({ x: along(Date.parse(takenAt), start, end, width), y: yOf(value) });
    }
    return { width, height, runs, grid: grid.map((value) => ({ value, y: yOf(value) })) };
}
