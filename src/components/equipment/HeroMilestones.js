// One hero at a time: the next cap ahead of its level, and the cap at every hall.
import { useState } from 'react';

import { heroMilestones } from '../../../core/equipment/milestones.js';
import { CALCULATORS } from '../../constants/tools';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import AnswerCard from '../ui/AnswerCard';
import ChipRow from '../ui/ChipRow';
import FactRow from '../ui/FactRow';
import NumberStepper from '../ui/NumberStepper';
import Panel from '../ui/Panel';

const { tone } = CALCULATORS.heroEquip;

/** `levels` holds the player's level by hero id. */
export default function HeroMilestones({ levels, onChange }) {
    const { t, terms } = useWords();
    const tables = useTables();
    const heroes = Object.values(tables.heroLevels);
    const [pickedId, setPickedId] = useState(() => heroes.find(({ id }) => id in levels)?.id);

    const { id } = tables.heroLevels[pickedId] ?? heroes[0];
    const level = levels[id] ?? 1;
    const { milestones, topLevel, next } = heroMilestones({ id, level }, tables);
    const hallName = (hall) => terms.level('main', hall);

    return (
        <>
            <ChipRow
                label={t('equipment.hero')}
                options={heroes.map((hero) => ({
                    value: hero.id,
                    title: terms.item(hero.id, hero.name),
                }))}
                value={id}
                onChange={setPickedId}
            />
            <Panel>
                <NumberStepper
                    key={id}
                    label={t('equipment.current')}
                    max={topLevel}
                    value={level}
                    onChange={(changed) => onChange({ ...levels, [id]: changed })}
                />
            </Panel>
            <AnswerCard
                tone={tone}
                label={t(next ? 'equipment.nextMilestone' : 'equipment.maxed')}
                answer={t('equipment.level', { level: next?.cap ?? topLevel })}
                lines={
                    next
                        ? [
                              t('equipment.capAt', { hall: hallName(next.hall) }),
                              t('equipment.levelsToGo', { count: next.cap - level }),
                          ]
                        : []
                }
            />
            <Panel title={t('equipment.caps')}>
                {milestones.map(({ hall, cap }) => (
                    <FactRow
                        key={hall}
                        label={hallName(hall)}
                        value={t('equipment.level', { level: cap })}
                        tone={hall === next?.hall ? tone : cap <= level ? 'soft' : undefined}
                    />
                ))}
            </Panel>
        </>
    );
}
