import { useMemo } from 'react';

import { QUEUE_BUILDING_ID } from '../../../core/upgrades/vocabulary.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { GROUP_LOOKS } from './groupLooks';

function makeNames({ t, terms, format }, tables) {
    function item(id) {
        const fallback = tables.upgradeDurations[id]?.name ?? t('upgrades.unknownItem', { id });
        return terms.item(id, fallback);
    }

    const queue = (name, base) =>
        name === 'builders'
            ? terms.word('builders')
            : item(QUEUE_BUILDING_ID[base][name] ?? QUEUE_BUILDING_ID.home[name]);

    function lane({ queue: name, number, isTemporary }, base) {
        if (isTemporary) return t('upgrades.lanes.temporary');
        return name === 'builders' ? t('upgrades.lanes.builder', { number }) : queue(name, base);
    }

    const job = ({ id, task, level, fullSeconds }) =>
        t(`upgrades.tasks.${task}`, {
            level,
            name: id && item(id),
            time: format.duration(fullSeconds),
        });

    function group(name) {
        const { term } = GROUP_LOOKS[name];
        return term ? terms.word(term) : t('upgrades.otherGroup');
    }

    const cost = (amount, resource) => `${format.number(amount)} ${terms.resource(resource)}`;

    return {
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
        base: (base) => terms.word(base === 'home' ? 'homeVillage' : 'builderBase'),
        hall: (base, level) => terms.level(base === 'home' ? 'main' : 'second', level),
        /** What a job takes: its time, and its price if it has one. */
        price: ({ start, end, cost: amount, resource }) =>
            [
                t('upgrades.takes', { time: format.duration(end - start) }),
                amount > 0 && cost(amount, resource),
            ].filter(Boolean),
    };
}

/** useWords, with `names` for the parts of an upgrade plan. */
export function usePlanWords() {
    const words = useWords();
    const tables = useTables();
    return useMemo(() => ({ ...words, names: makeNames(words, tables) }), [words, tables]);
}
