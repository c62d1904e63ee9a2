// A clan's medals as text for clan chat.

export const describeResult = ({ id, name }, position, { t, terms }) =>
    t('medals.result', { league: terms.warLeague(id, name), position });

export function describeBonuses({ members, bonusSize }, { t }) {
    const names = members.filter(({ bonus }) => bonus).map(({ name }) => name);
    return t('medals.chat.bonuses', { size: bonusSize, names: names.join(', ') });
}

export function describePayout(payout, heading, { t }) {
    const lines = [...payout.members]
        .sort((a, b) => b.medals - a.medals || b.stars - a.stars)
        .map(({ name, stars, medals, bonus }) =>
            t(bonus ? 'medals.chat.memberWithBonus' : 'medals.chat.member', {
                name,
                stars: t('medals.starCount', { count: stars }),
                medals: t('plans.medals', { count: medals }),
            }),
        );
    return [heading, ...lines, t('medals.clan.total', { count: payout.medals })].join('\n');
}
