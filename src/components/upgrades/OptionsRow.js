// One line that names the options in force, and opens them.
import { useState } from 'react';

import { villageChoices } from '../../../core/upgrades/planning.js';
import { BOOST_OF_POTIONS } from '../../../core/upgrades/speeds.js';
import { timeIn } from '../../../core/upgrades/timeline.js';
import { HELPER_ID } from '../../../core/upgrades/vocabulary.js';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import ListRow from '../ui/ListRow';
import ToggleRow from '../ui/ToggleRow';
import BoostOptions from './BoostOptions';
import LeaveOutOptions from './LeaveOutOptions';
import SleepOptions from './SleepOptions';
import { useScheduleWords } from './useScheduleWords';

function optionsInForce({ inputs, choices, now }, { t, terms, names }) {
    const isHome = choices.base === 'home';
    const leftOut = choices.leftOutGroups.length + choices.leftOutItems.length;
    const isEventOver = choices.eventDates?.to <= now;
    return [
        choices.builderDiscount + choices.researchDiscount > 0 && terms.word('goldPass'),
        choices.eventDiscount > 0 && !isEventOver && t('upgrades.options.eventShort'),
        ...Object.keys(BOOST_OF_POTIONS).map(
            (name) => isHome && choices[name] > 0 && t(`upgrades.potions.${name}`),
        ),
        ...Object.entries(HELPER_ID).map(
            ([helper, id]) => isHome && choices[helper] > 0 && names.item(id),
        ),
        choices.sleep && t('upgrades.options.sleep'),
        inputs.way !== 'list' && leftOut > 0 && t('upgrades.options.leftOutShort'),
    ].filter(Boolean);
}

export default function OptionsRow({ planner, moment }) {
    const { village, inputs, choices, choose, schedule, now } = planner;
    const words = useScheduleWords();
    const { t, format, names } = words;
    const [isOpen, setOpen] = useState(false);
    const title = t('upgrades.options.title');
    const close = () => setOpen(false);

    // The sheet hides the answer, so it repeats it.
    const renderFooter = () => (
        <>
            {schedule && (
                <AppText center size="small" tone="violet">
                    <AppText bold tone="violet">
                        {names.finish(schedule.finishSeconds - moment)}
                    </AppText>
                    {`\n${format.dateTime(timeIn(schedule, schedule.finishSeconds))}`}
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
                detail={optionsInForce(planner, words).join(' · ') || t('upgrades.options.none')}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <BottomSheet scroll title={title} footer={renderFooter()} onClose={close}>
                    <BoostOptions
                        choices={choices}
                        helpers={inputs.way === 'export' ? inputs.village.helpers : undefined}
                        now={now}
                        onChange={choose}
                    />
                    <SleepOptions planner={planner} />
                    {inputs.way !== 'list' && (
                        <LeaveOutOptions choices={choices} schedule={schedule} onChange={choose} />
                    )}
                    {village?.builderHall > 0 && (
                        <ToggleRow
                            label={t('upgrades.options.onBoard', { name: names.realm('builder') })}
                            value={villageChoices(village).showsBuilderBase}
                            onChange={(showsBuilderBase) => choose({ showsBuilderBase })}
                        />
                    )}
                </BottomSheet>
            )}
        </>
    );
}
