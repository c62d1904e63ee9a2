import {
    GOLD_PASS_PERCENTS,
    PLAN_POTION_LIMIT,
    helperLevelRows,
} from '../../../core/upgrades/options.js';
import { BOOST_OF_POTIONS } from '../../../core/upgrades/speeds.js';
import { HELPER_ID } from '../../../core/upgrades/vocabulary.js';
import { useTables } from '../../hooks/useTables';
import ChoiceTiles from '../ui/ChoiceTiles';
import NumberStepper from '../ui/NumberStepper';
import EventOptions from './EventOptions';
import { useScheduleWords } from './useScheduleWords';

/** `helpers` are those in the player's export, if there is one. */
export default function BoostOptions({ choices, helpers, now, onChange }) {
    const { t, terms, names } = useScheduleWords();
    const tables = useTables();
    const bound = (name) => ({
        value: choices[name],
        onChange: (value) => onChange({ [name]: value }),
    });

    const percents = GOLD_PASS_PERCENTS.map((percent) => ({
        value: percent,
        title: percent ? t('upgrades.percent', { percent }) : t('upgrades.options.off'),
    }));
    const renderPass = (name, term) => (
        <ChoiceTiles
            label={`${terms.word('goldPass')}: ${terms.word(term)}`}
            columns={4}
            options={percents}
            {...bound(name)}
        />
    );

    const renderPotions = (name, place) => (
        <NumberStepper
            key={name}
            label={t(`upgrades.potions.${name}`)}
            hint={place === 0 && t('upgrades.options.potionsHint')}
            max={PLAN_POTION_LIMIT}
            {...bound(name)}
        />
    );

    function renderHelper([helper, id]) {
        const level = helpers?.[helper]?.level;
        return (
            <NumberStepper
                key={helper}
                label={names.item(id)}
                hint={
                    level
                        ? t('upgrades.options.helperInExport', { level })
                        : t('upgrades.options.helperHint')
                }
                max={helperLevelRows(helper, tables).at(-1)[0]}
                {...bound(helper)}
            />
        );
    }

    return (
        <>
            {renderPass('builderDiscount', 'builderBoost')}
            {renderPass('researchDiscount', 'researchBoost')}
            <EventOptions choices={choices} now={now} onChange={onChange} />
            {choices.base === 'home' && (
                <>
                    {Object.keys(BOOST_OF_POTIONS).map(renderPotions)}
                    {Object.entries(HELPER_ID).map(renderHelper)}
                </>
            )}
        </>
    );
}
