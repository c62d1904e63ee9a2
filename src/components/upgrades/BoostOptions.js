import {
    EVENT_PERCENT_LIMIT,
    GOLD_PASS_PERCENTS,
    PLAN_POTION_LIMIT,
    helperLevelRows,
} from '../../../core/upgrades/options.js';
import { HELPER_ID } from '../../../core/upgrades/vocabulary.js';
import { useTables } from '../../hooks/useTables';
import ChoiceTiles from '../ui/ChoiceTiles';
import NumberStepper from '../ui/NumberStepper';
import { usePlanWords } from './usePlanWords';

/** `helpers` are those in the player's export, if there is one. */
export default function BoostOptions({ options, helpers, onChange }) {
    const { t, terms, names } = usePlanWords();
    const tables = useTables();
    const bound = (name) => ({
        value: options[name],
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
            <NumberStepper
                label={t('upgrades.options.event')}
                hint={t('upgrades.options.eventHint')}
                step={5}
                max={EVENT_PERCENT_LIMIT}
                {...bound('eventDiscount')}
            />
            {options.base === 'home' && (
                <>
                    <NumberStepper
                        label={t('upgrades.options.potions')}
                        hint={t('upgrades.options.potionsHint')}
                        max={PLAN_POTION_LIMIT}
                        {...bound('potions')}
                    />
                    {Object.entries(HELPER_ID).map(renderHelper)}
                </>
            )}
        </>
    );
}
