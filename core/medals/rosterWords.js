// Words found in rosters in the app's languages, as alternatives for a regular expression.

export const NAME_WORDS =
    'names?|nickname|players?|members?|spieler|mitglied|nombre|jugador|miembro|nom|joueur|' +
    'membre|nome|giocatore|jogador|membro|имя|игрок|isim|oyuncu';

/** These head a column only beside another heading, since players are called so too. */
export const NAME_LIKE_WORDS = 'nick|ник|ad|ign';

export const STAR_WORDS =
    'stars?|sterne?|estrellas?|estrelas?|[eé]toiles?|stell[ae]|зв[её]зд[аы]?|y[ıi]ld[ıi]z(?:lar)?';

export const STAR_SIGN = '[⭐★☆🌟]\\uFE0F?';

export const HALL_WORDS = 'th|town ?hall|hall|rh|hdv|cv|тх';

/** What other figures than stars count. */
export const OTHER_WORDS =
    'attacks?|atks?|hits?|missed|wars|medals?|destruction|dest|angriffe?|medaillen|ataques?|' +
    'medallas|medalhas|attaques?|m[eé]dailles|attacch?[io]|medaglie|атак[аи]?|медал[а-я]+|sald[ıi]r[ıi]|madalya';

export const TOTAL_WORDS =
    '(?:sub)?totals?|totales?|totali|totais|overall|gesamt(?:sterne)?|insgesamt|итого|всего|toplam|合计|总计';

export const ROLE_WORDS = 'leader|co[ -]?leader|elder|admin|member';
