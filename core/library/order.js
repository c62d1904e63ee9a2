function sortKeys(item, sort) {
    const isLayout = 'village' in item;
    return [
        isLayout && Boolean(item.thumbUrl),
        sort === 'copies' && item.copyCount,
        (isLayout && item.listedOn) || '',
        item.publishedAt,
        item.id,
    ];
}

/** Compares layouts, or armies, as the server lists them: pictured first, undated last. */
export const compareItems = (sort) => (one, other) => {
    const [ones, others] = [sortKeys(one, sort), sortKeys(other, sort)];
    const at = ones.findIndex((key, index) => key !== others[index]);
    if (at < 0) return 0;
    return ones[at] > others[at] ? -1 : 1;
};
