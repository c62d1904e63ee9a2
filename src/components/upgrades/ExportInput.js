// The way in from the game's own export. A good one is read as it is pasted; a bad one stays in view.
import { useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { readExport } from '../../../core/upgrades/readExport.js';
import { showToast } from '../../store/toasts';
import ListRow from '../ui/ListRow';
import PasteField from '../ui/PasteField';
import { usePlanWords } from './usePlanWords';
import { startingAt } from './useUpgradePlan';

const MENU_TERMS = ['settings', 'moreSettings', 'dataExport', 'copy'];

export default function ExportInput({ inputs, plan, change }) {
    const { t, terms, format, names } = usePlanWords();
    const [refused, setRefused] = useState({ text: '' });

    function take(text) {
        if (text === '') return setRefused({ text });
        const { value: village, error } = attempt(() => readExport(text));
        if (error) return setRefused({ text, error });

        setRefused({ text: '' });
        const start = startingAt(Date.now());
        change(({ options }) => ({ village, options: { ...options, ...start } }));
        showToast(t('upgrades.export.read'), 'green');
    }

    const menu = Object.fromEntries(MENU_TERMS.map((term) => [term, terms.word(term)]));
    return (
        <>
            {plan && (
                <ListRow
                    icon="home"
                    tone="violet"
                    title={`${names.hall(plan.base, plan.hall)} · ${t('upgrades.export.builders', { count: plan.builders.workers })}`}
                    detail={t('upgrades.export.taken', { date: format.dateTime(plan.originAt) })}
                />
            )}
            <PasteField
                multiline={false}
                label={t(inputs.village ? 'upgrades.export.fresh' : 'upgrades.export.field')}
                placeholder={t('upgrades.export.placeholder')}
                hint={t('upgrades.export.where', menu)}
                value={refused.text}
                error={refused.error}
                onChangeText={take}
            />
        </>
    );
}
