// What other people's files call our fields.
import { foldForSearch } from '../text.js';

// Where a file has two names for one field, the earlier here wins.
const NAMES = {
    link: 'gamelink layoutlink baselink copylink sharelink link links url enlace lien ссылка',
    title: `title layouttitle basetitle layoutname basename name
        titel titulo titre titolo nombre nom nome isim название`,
    category: `category categories basetype layouttype type kind purpose style
        kategorie categoria categorie kategori категория typ tipo тип`,
    level: 'townhall townhalllevel th thlevel builderhall bh hall level',
    credit: 'credit builder author creator publisher designer source autor auteur autore автор',
    picture: `imageurl pictureurl imagelink picturelink image picture screenshot img photo pic
        thumbnail bild imagen imagem immagine foto`,
    tags: 'traits tags',
    note: `description desc note notes
        beschreibung descripcion descricao descrizione описание`,
    date: `listedon date dateadded added addedon addedat publishedon publishedat datepublished
        posted postedon postedat created createdon createdat datum fecha data tarih дата`,
    state: 'state status linkstatus estado statut stato durum статус',
    // These three answer yes or no, though "published" may also be a date.
    published: 'published ispublished',
    alive: 'active isactive alive works working valid linkworks stillworks',
    gone: 'dead isdead expired isexpired archived isarchived retired broken deleted',
};

// People name a sheet's columns freely, as in "Name of base" or "Upload a screenshot".
const LOOSE_NAMES = {
    link: /\b(link|url)s?\b/,
    title: /^(base|layout|design)$|\b(name|title) of (\w+ )?(base|layout)|(base|layout)('s)? (name|title)/,
    category: /^use$|\b(category|style|purpose)\b|\b(type|kind) of (base|layout)/,
    picture: /^preview$|\b(image|picture|screenshot|photo)s?\b/,
    date: /^timestamp$/,
};

const GONE_ALONE = /^\W{0,5}(dead|expired|archived)( link)?\W{0,5}$/i;

const KNOWN = new Map(
    Object.entries(NAMES).flatMap(([field, names]) =>
        names.split(/\s+/).map((name, rank) => [name, { field, rank }]),
    ),
);

/** A name without its case, spacing, punctuation, or a note in brackets after it. */
const plainName = (text) =>
    foldForSearch(text)
        .replace(/(?<=.)[([].*/, '')
        .replace(/[^\p{L}\p{N}]/gu, '');

/** For a row of column names, the position of each field that it has. */
export function findColumns(names) {
    const found = names
        .map((name, index) => ({ ...KNOWN.get(plainName(name)), index }))
        .filter(({ field }) => field)
        .sort((a, b) => b.rank - a.rank || b.index - a.index);
    return Object.fromEntries(found.map(({ field, index }) => [field, index]));
}

/** As `findColumns`, for a line that may be a table's header. Too few loose names are only prose. */
export function findHeaderColumns(names) {
    const exact = findColumns(names);
    const columns = { ...exact };
    const folded = names.map(foldForSearch);
    for (const [field, pattern] of Object.entries(LOOSE_NAMES)) {
        const taken = Object.values(columns);
        const index = folded.findIndex((name, at) => !taken.includes(at) && pattern.test(name));
        if (index >= 0) columns[field] ??= index;
    }
    if (Object.keys(columns).length < ('title' in columns ? 2 : 3)) return exact;
    // A loose link column only shows that this is a header: the link may stand in another.
    if (!('link' in exact)) delete columns.link;
    return columns;
}

/** One row's texts by field. A link is known by its look, so it may stand in any column. */
export function cellsByField(cells, columns) {
    const texts = {};
    for (const [field, index] of Object.entries(columns)) {
        if (field !== 'link' && cells[index]) texts[field] = cells[index];
    }
    // A cell that says only "Dead" is a status, whatever its column is called.
    const gone = cells.find((cell, index) => index !== columns.title && GONE_ALONE.test(cell));
    if (gone) texts.state = gone;
    return texts;
}
