// One line that names the options in force, and opens them.
import { useState } from 'react';

import { HELPER_ID } from '../../../core/upgrades/vocabulary.js';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import ListRow from '../ui/ListRow';
import BoostOptions from './BoostOptions';
import LeaveOutOptions from './LeaveOutOptions';
import SleepOptions from './SleepOptions';
import { usePlanWords } from './usePlanWords';

function optionsInForce({ way, options }, { t, terms, names }) {
    const isHome = options.base === 'home';
    const leftOut = options.leftOutGroups.length + options.leftOutItems.length;
    return [
        options.builderDiscount + options.researchDiscount > 0 && terms.word('goldPass'),
        options.eventDiscount > 0 && t('upgrades.options.eventShort'),
        isHome && options.potions > 0 && t('upgrades.options.potions'),
        ...Object.entries(HELPER_ID).map(
            ([helper, id]) => isHome && options[helper] > 0 && names.item(id),
        ),
        options.sleep && t('upgrades.options.sleep'),
        way !== 'list' && leftOut > 0 && t('upgrades.options.leftOutShort'),
    ].filter(Boolean);
}

export default function OptionsRow({ inputs, plan, moment, onChange }) {
    const words = usePlanWords();
    const { t, names } = words;
    const [isOpen, setOpen] = useState(false);
    const { way, options, village } = inputs;
    const title = t('upgrades.options.title');
    const close = () => setOpen(false);
    const footer = (
        <>
            {/* The sheet hides the answer, so it repeats it. */}
            {plan && (
                <AppText bold center tone="violet">
                    {names.finish(plan.finishSeconds - moment)}
                </AppText>
            )}
            <ActionButton title={t('common.done')} onPress={close} />
        </>
    );

    return (
        <>
            <ListRow
                icon="options"
                tone="violet"
                title={title}
                detail={optionsInForce(inputs, words).join(' · ') || t('upgrades.options.none')}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <BottomSheet scroll title={title} footer={footer} onClose={close}>
                    <BoostOptions
                        options={options}
                        helpers={way === 'export' ? village?.helpers : undefined}
                        onChange={onChange}
                    />
                    <SleepOptions sleep={options.sleep} onChange={onChange} />
                    {way !== 'list' && (
                        <LeaveOutOptions options={options} plan={plan} onChange={onChange} />
                    )}
                </BottomSheet>
            )}
        </>
    );
}
