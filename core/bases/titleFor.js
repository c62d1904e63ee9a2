import { suggestTitle } from '../curation/suggestTitle.js';
import { readLayoutLink } from '../links/layoutLink.js';

/** A base with no title gets a made-up one, since a hall alone does not tell two apart. */
export const titleFor = ({ title, gameLink }) =>
    title?.trim() || suggestTitle(readLayoutLink(gameLink).id);
