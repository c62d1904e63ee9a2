// A clan's medals in words. A message is `{chat, discord}`, each a list of parts.
import { forDiscord, forGameChat } from '../../core/war/messages.js';

export const describeResult = ({ id, name }, position, { t, terms }) =>
    t('medals.result', { league: terms.warLeague(id, name), position });

export function payoutMessage({ members, bonusSize, medals: total }, heading, { t }) {
    const ranked = [...members].sort((a, b) => b.medals - a.medals || b.stars - a.stars);
    const bonuses = {
        title: t('medals.chat.bonuses', { size: bonusSize }),
        items: ranked.filter(({ bonus }) => bonus).map(({ name }) => name),
    };
    const missed = {
        title: t('medals.chat.missed'),
        items: ranked
            .filter(({ missedAttacks }) => missedAttacks > 0)
            .map(({ name, missedAttacks }) => `${name} (${missedAttacks})`),
    };
    const earnings = t('medals.clan.total', { count: total });
    // Signs in place of words keep a full clan within one message.
    const lines = ranked.map(
        ({ name, stars, medals, bonus }) => `${name}: ${stars}★ ${medals}🏅${bonus ? ' 🎁' : ''}`,
    );
    const summaries = [bonuses, missed]
        .filter(({ items }) => items.length > 0)
        .map(({ title, items }) => `${title} ${items.join(', ')}`);

    return {
        chat: forGameChat([{ title: `${heading}:`, items: [earnings] }, bonuses, missed]),
        discord: forDiscord([heading, ...lines, ...summaries, earnings]),
    };
}

export function lineUpMessage({ lineUps }, { t }) {
    const lists = lineUps.map(({ round, members }) => ({
        title: `${t('week.round', { round })}:`,
        items: members.map(({ name }) => name),
    }));
    return {
        chat: forGameChat(lists.slice(0, 1)),
        discord: forDiscord(lists.map(({ title, items }) => `${title} ${items.join(', ')}`)),
    };
}
