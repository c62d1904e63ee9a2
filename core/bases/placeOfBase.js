import { readLayoutLink } from '../links/layoutLink.js';

/** Where a base's link belongs, in a layout's own fields. Unlike the library, it takes any hall. */
export function placeOfBase({ gameLink }) {
    const { village, hall, district } = readLayoutLink(gameLink);
    return { village, hall, level: district ?? hall };
}
