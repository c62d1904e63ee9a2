// Other people's categories, tags and states, in our vocabulary.
import { RuleError } from '../RuleError.js';
import { CATEGORIES, TITLE_LIMIT, TRAITS } from '../library/vocabulary.js';
import { foldForSearch } from '../text.js';

/** For rows whose category is none of ours, unless the curator chooses another. */
export const DEFAULT_CATEGORY = 'war';

/** Lower-case words between single spaces, also out of `warLink` and `anti3star`. */
const wordsOf = (text) =>
    foldForSearch(text.replace(/(\p{Ll})(?=\p{Lu})/gu, '$1 '))
        .match(/\p{L}+|\d+/gu)
        ?.join(' ') ?? '';

/** Matches any of the whole words or phrases in `choices`, in a text from `wordsOf`. */
const anyOf = (choices) => new RegExp(`(?<![^ ])(?:${choices})(?![^ ])`);

const CATEGORY_WORDS = {
    farming: anyOf('farm(s|ing|en|eo)?|loot|resources?|фарм'),
    trophy: anyOf('troph(y|ies|aen|ees?)|push(ing)?|trofe(os?|us|i)|copas|kupa|кубки'),
    war: anyOf('wars?|cwl?|krieg|clankrieg|guerra|guerre|savas|кв'),
    tournament: anyOf('tournaments?|e ?sports?|turnier|torne(o|io)|tournoi|turnuva|турнир'),
    artistic: anyOf('art(istic[oa]?|istique)?|fun(ny)?|troll|progress'),
    popular: anyOf('popular'),
    topLeague: anyOf('top ?league'),
};
// These count only where no word above does: a "hybrid war base" is for war.
const FAINT_CATEGORY_WORDS = { farming: anyOf('hybrid'), trophy: anyOf('home village') };

function firstNamed(patterns, words) {
    const found = Object.entries(patterns)
        .map(([name, pattern]) => ({ name, at: words.search(pattern) }))
        .filter(({ at }) => at >= 0);
    return found.sort((a, b) => a.at - b.at)[0]?.name;
}

/** The first of our categories that a name such as "Trophy pushing" mentions. */
export function categoryNamed(name) {
    const words = wordsOf(name);
    return firstNamed(CATEGORY_WORDS, words) ?? firstNamed(FAINT_CATEGORY_WORDS, words);
}

/** Spellings of a category that differ only in case, accents or spacing are one. */
export const categoryKey = foldForSearch;

/** A curator's choices, each as "Legend=trophy", by `categoryKey`. */
export function readCategoryMap(pairs) {
    const chosen = new Map();
    for (const pair of pairs) {
        const [, theirs, ours] = /^(.*)=\s*(\w+)\s*$/.exec(pair) ?? [];
        const category = CATEGORIES.find((name) => name.toLowerCase() === ours?.toLowerCase());
        if (!category) {
            throw new RuleError('importMapInvalid', { pair, categories: CATEGORIES.join(', ') });
        }
        chosen.set(categoryKey(theirs), category);
    }
    return chosen;
}

// Some sites split "anti air" into two tags, so tags are matched as one run of words.
const TRAIT_WORDS = {
    'all-round': anyOf('all a?round|anti everything'),
    'anti-air': anyOf('anti ?air'),
    'anti-ground': anyOf('anti ?ground'),
    'star-denial': anyOf('star denial|anti (1 )?stars?'),
    hybrid: anyOf('hybrid'),
    'game-default': anyOf('game default'),
};
// These mean one thing wherever they stand, so a description counts too. "Weak to anti air" does not.
const STAR_WORDS = {
    'anti-2-star': anyOf('anti (2|two)( (and |or )?3)? stars?'),
    'anti-3-star': anyOf('anti (2 (and |or )?)?(3|three) stars?'),
};

export function traitsNamed(tags, prose) {
    const tagWords = wordsOf(tags);
    const allWords = `${tagWords} ${/anti/i.test(prose) ? wordsOf(prose) : ''}`;
    return TRAITS.filter(
        (trait) => TRAIT_WORDS[trait]?.test(tagWords) || STAR_WORDS[trait]?.test(allWords),
    );
}

const NO = /^(no|n|false|0|nein|non|nao|нет)$/;
const YES = /^(yes|y|true|1|x|ja|oui|si|sim|evet|да)$/;
const GONE = `retired|dead|expired|archived?|broken|removed|deleted|inactive|invalid|outdated|obsolete`;
const LIVE = `published|public|active|alive|live|online|ok|okay|good|valid|works|working|approved|verified|checked|tested|current|new|ready|available`;
const STATE_WORDS = {
    retired: anyOf(`${GONE}|(not|no longer|doesn t) (work(s|ing)?|active|valid|available)`),
    draft: anyOf('drafts?|unpublished|hidden|private|pending|not'),
    published: anyOf(LIVE),
};
const HEADING_STATES = { retired: anyOf(GONE), draft: anyOf('drafts?') };
const FORMER_LINK = anyOf('(old|previous|former) (links?|urls?)');

/** What a status cell means: 'retired', 'draft', 'published', or nothing if we cannot tell. */
export function stateNamed(name) {
    const words = wordsOf(name);
    if (NO.test(words)) return 'draft';
    if (YES.test(words) || /^[✓✔✅]/.test(name)) return 'published';
    return Object.keys(STATE_WORDS).find((state) => STATE_WORDS[state].test(words));
}

/** The state that yes-or-no cells, such as `active: false`, hide a row in. */
export function stateFlagged({ published = '', alive = '', gone = '' }) {
    if (NO.test(wordsOf(alive)) || YES.test(wordsOf(gone))) return 'retired';
    return NO.test(wordsOf(published)) ? 'draft' : undefined;
}

/** The state that a column or key such as "Dead links" hides its links in. */
export function stateOfHeading(heading) {
    const words = wordsOf(heading);
    return FORMER_LINK.test(words) ? 'retired' : firstNamed(HEADING_STATES, words);
}

const FILLER = `bases?|layouts?|links?|urls?|copy|open|click|here|this|my|our|the|for|and|clan|best|home|main|village|builder|town|hall|level|th|bh|\\d+`;
const LABEL_WORDS = new RegExp(
    [
        ...Object.values(CATEGORY_WORDS),
        ...Object.values(FAINT_CATEGORY_WORDS),
        anyOf(`${GONE}|drafts?|${LIVE}|${FILLER}`),
    ]
        .map(({ source }) => source)
        .join('|'),
    'g',
);
const MOST_WORDS_IN_NAME = 8;
const MARKUP = /[=<>{}]|&#?\w+$/;

/** Whether a text only files a link, as "TH12 war bases" and "Copy link" do. */
export const isLabel = (text) => wordsOf(text).replace(LABEL_WORDS, '').trim() === '';

/** Whether words that stand beside a link can be its title. */
export const isName = (text) =>
    text.length <= TITLE_LIMIT &&
    text.split(' ').length <= MOST_WORDS_IN_NAME &&
    !MARKUP.test(text) &&
    !isLabel(text);

/** Whether a line of its own, such as "Farming" or "Dead links", speaks for the links below it. */
export const isSectionHeading = (text) =>
    isLabel(text) && Boolean(categoryNamed(text) ?? firstNamed(STATE_WORDS, wordsOf(text)));
