// Words that head a roster in the app's languages, as alternatives for a regular expression.

export const NAME_WORDS =
    'names?|nick(?:name)?|players?|members?|spieler|mitglied|nombre|jugador|miembro|nom|joueur|' +
    'membre|nome|giocatore|jogador|membro|имя|игрок|ник|isim|ad|oyuncu';

export const STAR_WORDS =
    'stars?|sterne?|estrellas?|estrelas?|[eé]toiles?|stell[ae]|зв[её]зд[аы]?|y[ıi]ld[ıi]z(?:lar)?';
