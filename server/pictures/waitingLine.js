// The order in which pictures are fetched: the hall that a player opened last goes first.

const placeOf = ({ village, level }) => `${village} ${level}`;

export function createWaitingLine() {
    const opened = new Set();
    let byPlace = new Map();

    return {
        noteOpened(list) {
            opened.delete(placeOf(list));
            opened.add(placeOf(list));
        },

        /** Replaces those who wait. Within a hall, `layouts` keep their order. */
        fill(layouts) {
            byPlace = new Map();
            for (const layout of layouts.toReversed()) {
                if (!byPlace.has(placeOf(layout))) byPlace.set(placeOf(layout), []);
                byPlace.get(placeOf(layout)).push(layout);
            }
        },

        take() {
            const wanted = [...opened].findLast((place) => byPlace.has(place));
            const place = wanted ?? [...byPlace.keys()][0];
            const layouts = byPlace.get(place);
            const layout = layouts?.pop();
            // To the back of the line, so that every hall soon has a few pictures.
            byPlace.delete(place);
            if (layouts?.length > 0) byPlace.set(place, layouts);
            return layout;
        },
    };
}
