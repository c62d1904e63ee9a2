import { useState } from 'react';

import { planOre } from '../../../core/equipment/ore.js';
import HeroMilestones from '../../components/equipment/HeroMilestones';
import OrePlanner from '../../components/equipment/OrePlanner';
import { useEquipmentInputs } from '../../components/equipment/useEquipmentInputs';
import CalculatorFrame from '../../components/plans/CalculatorFrame';
import Notice from '../../components/ui/Notice';
import SectionTabs from '../../components/ui/SectionTabs';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';

const SECTIONS = ['pieces', 'heroes'];

/** A plan opens on the tab that it was saved from, and always on Heroes if it has only those. */
function sectionOf(plan) {
    const { pieces, section } = plan?.inputs ?? {};
    return pieces?.length === 0 || section === 'heroes' ? 'heroes' : 'pieces';
}

export default function HeroEquipmentScreen() {
    const { t, terms } = useWords();
    const tables = useTables();
    const { calculator, owned } = useEquipmentInputs();
    const { inputs, change } = calculator;
    const { pieces, heroLevels } = inputs;
    const hasHeroes = Object.keys(heroLevels).length > 0;
    const [pickedSection, setSection] = useState();
    const section =
        pickedSection ?? (calculator.isOpenedPlan ? sectionOf(calculator.plan) : 'pieces');

    const ore = planOre(pieces, tables);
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
            calculator={{ ...calculator, inputs: { ...inputs, section } }}
            result={result}
            hasInput={pieces.length > 0 || hasHeroes}
            suggestedName={terms.word('heroEquipment')}
            header={tabs}
        >
            {section === 'pieces' ? (
                <OrePlanner pieces={pieces} ore={ore} owned={owned} change={change} />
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
