import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY_SECONDS } from '../../../core/time.js';
import { QUEUE_BUILDING_ID } from '../../../core/upgrades/vocabulary.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { GROUP_LOOKS } from './groupLooks';

function makeNames({ t, terms, format }, tables, language) {
    function item(id) {
        const fallback = tables.upgradeDurations[id]?.name ?? t('upgrades.unknownItem', { id });
        return terms.item(id, fallback);
    }

    const queue = (name, realm) =>
        name === 'builders'
            ? terms.word('builders')
            : item(QUEUE_BUILDING_ID[realm][name] ?? QUEUE_BUILDING_ID.home[name]);

    function lane({ queue: name, number, isTemporary }, realm) {
        if (isTemporary) return t('upgrades.lanes.temporary');
        return name === 'builders' ? t('upgrades.lanes.builder', { number }) : queue(name, realm);
    }

    const job = ({ id, task, level, fullSeconds }) =>
        t(`upgrades.tasks.${task}`, {
            level,
            name: id && item(id),
            time: task === 'typed' && format.duration(fullSeconds),
        });

    function group(name) {
        const { term } = GROUP_LOOKS[name];
        return term ? terms.word(term) : t('upgrades.otherGroup');
    }

    const cost = (amount, resource) => `${format.number(amount)} ${terms.resource(resource)}`;

    function worker({ realm, queue: name, isTemporary }) {
        if (isTemporary) return t('upgrades.lanes.temporary');
        if (name !== 'builders') return queue(name, realm);
        const builder = terms.word('builder');
        return realm === 'home' ? builder : `${builder} · ${terms.word('builderBase')}`;
    }

    /** From the seconds until each worker needs its player. */
    function readiness(waits) {
        const count = waits.filter((wait) => wait === 0).length;
        if (count > 0) return t('upgrades.board.free', { count });
        if (waits.length === 0) return t('upgrades.board.nothingLeft');
        return t('upgrades.board.nextFree', { time: format.duration(Math.min(...waits)) });
    }

    /** What a choice costs, from the seconds that it adds to the whole finish and the builders'. */
    function weight(added) {
        if (!added) return t('upgrades.weights.pending');
        const days = (seconds) => Math.round(seconds / DAY_SECONDS);
        if (days(added.overall) > 0)
            return t('upgrades.weights.costs', { count: days(added.overall) });
        if (added.overall > 0) return t('upgrades.weights.costsHours');
        if (days(added.builders) > 0)
            return t('upgrades.weights.buildersLater', { count: days(added.builders) });
        return t('upgrades.weights.free');
    }

    return {
        worker,
        readiness,
        weight,
        byTitle(options) {
            // On Android, localeCompare makes a new collator for each pair.
            const collator = new Intl.Collator(language, { numeric: true });
            return [...options].sort((a, b) => collator.compare(a.title, b.title));
        },
        item,
        queue,
        lane,
        job,
        group,
        cost,
        finish: (secondsLeft) =>
            secondsLeft > 0
                ? t('upgrades.finishIn', { time: format.duration(secondsLeft) })
                : t('upgrades.finished'),
        realm: (realm) => terms.word(realm === 'home' ? 'homeVillage' : 'builderBase'),
        hall: (realm, level) => terms.level(realm === 'home' ? 'main' : 'second', level),
        /** What a job takes: its time, and its price if it has one. */
        price: ({ start, end, cost: amount, resource }) =>
            [
                t('upgrades.takes', { time: format.duration(end - start) }),
                amount > 0 && cost(amount, resource),
            ].filter(Boolean),
    };
}

/** useWords, with `names` for the parts of a schedule. */
export function useScheduleWords() {
    const words = useWords();
    const tables = useTables();
    const { language } = useTranslation().i18n;
    return useMemo(
        () => ({ ...words, names: makeNames(words, tables, language) }),
        [words, tables, language],
    );
}
