import { useState } from 'react';

import { planOre } from '../../../core/equipment/ore.js';
import HeroMilestones from '../../components/equipment/HeroMilestones';
import OrePlanner from '../../components/equipment/OrePlanner';
import CalculatorFrame from '../../components/plans/CalculatorFrame';
import Notice from '../../components/ui/Notice';
import SectionTabs from '../../components/ui/SectionTabs';
import { useCalculator } from '../../hooks/useCalculator';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';

const SECTIONS = ['pieces', 'heroes'];
// Each piece is `{id, current, target}`; `heroLevels` holds a level by hero id.
const DEFAULTS = { pieces: [], heroLevels: {} };

export default function HeroEquipmentScreen() {
    const { t, terms } = useWords();
    const tables = useTables();
    const calculator = useCalculator('heroEquip', DEFAULTS);
    const {
        inputs: { pieces, heroLevels },
        change,
    } = calculator;
    const [section, setSection] = useState(SECTIONS[0]);

    const ore = planOre(pieces, tables);
    const hasInput = pieces.length > 0 || Object.keys(heroLevels).length > 0;
    const result = ore.costs.every(({ value }) => value) ? ore.total : null;

    const tabs = (
        <SectionTabs
            label={t('screens.HeroEquipment')}
            options={SECTIONS.map((value) => ({ value, title: t(`equipment.sections.${value}`) }))}
            value={section}
            onChange={setSection}
        />
    );
    return (
        <CalculatorFrame
            calculator={calculator}
            result={result}
            hasInput={hasInput}
            suggestedName={terms.word('heroEquipment')}
            header={tabs}
        >
            {section === 'pieces' ? (
                <OrePlanner pieces={pieces} ore={ore} change={change} />
            ) : (
                <HeroMilestones
                    levels={heroLevels}
                    onChange={(changed) => change({ heroLevels: changed })}
                />
            )}
            {!result && section === 'heroes' && (
                <Notice tone="amber" text={t('equipment.fixFirst')} />
            )}
        </CalculatorFrame>
    );
}
