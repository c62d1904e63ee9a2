/** The order in which ready jobs start: by tier, then by highest rank, then the earlier job. */
export const orderBy = (ranks) => (a, b) =>
    (b.tier - a.tier || ranks[a.index] - ranks[b.index] || b.index - a.index) > 0;

/** A heap of the jobs that can start. */
export function makeReadyJobs(isBefore) {
    const heap = [];

    function add(job) {
        let place = heap.length;
        while (place > 0 && isBefore(job, heap[(place - 1) >> 1])) {
            heap[place] = heap[(place - 1) >> 1];
            place = (place - 1) >> 1;
        }
        heap[place] = job;
    }

    function take() {
        const first = heap[0];
        const last = heap.pop();
        if (heap.length === 0) return first;

        let place = 0;
        for (let child = 1; child < heap.length; child = 2 * place + 1) {
            if (child + 1 < heap.length && isBefore(heap[child + 1], heap[child])) child += 1;
            if (!isBefore(heap[child], last)) break;
            heap[place] = heap[child];
            place = child;
        }
        heap[place] = last;
        return first;
    }

    return { add, take, first: () => heap[0] };
}
