// My medals: the answer with any arithmetic that changes it, then what a better result would pay.
import { compareResults } from '../../../core/medals/forecast.js';
import { FULL_STARS } from '../../../core/medals/rules.js';
import { CALCULATORS } from '../../constants/tools';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { describeResult } from '../../i18n/describePayout';
import AnswerCard from '../ui/AnswerCard';
import NumberStepper from '../ui/NumberStepper';
import Panel from '../ui/Panel';
import ToggleRow from '../ui/ToggleRow';
import GainsPanel from './GainsPanel';
import PositionBars from './PositionBars';
import SavingPanel from './SavingPanel';
import StandingFields from './StandingFields';

export default function OwnMedals({ inputs, row, own, onEdit }) {
    const words = useWords();
    const { t, terms } = words;
    const comparison = compareResults(inputs, useTables());
    const { position, stars, bonus } = inputs;

    return (
        <>
            <AnswerCard
                tone={CALCULATORS.medals.tone}
                label={describeResult(row, position, words)}
                answer={t('plans.medals', { count: own.medals })}
                lines={[
                    own.earned < own.full && t('medals.mine.share', { ...own, count: stars }),
                    bonus && t('medals.mine.withBonus', { ...own, bonus: own.bonusMedals }),
                ]}
            />
            <Panel>
                <StandingFields inputs={inputs} onEdit={onEdit} />
                <NumberStepper
                    label={t('medals.stars')}
                    hint={t('medals.mine.starsHint', { full: FULL_STARS })}
                    value={stars}
                    max={FULL_STARS}
                    onChange={(value) => onEdit({ stars: value })}
                />
                <ToggleRow
                    label={terms.word('bonus')}
                    hint={t('medals.mine.bonusHint', { medals: row.bonusSize })}
                    value={bonus}
                    onChange={(value) => onEdit({ bonus: value })}
                />
            </Panel>
            <PositionBars positions={comparison.positions} picked={position} />
            <GainsPanel {...comparison} />
            <SavingPanel inputs={inputs} perSeason={own.medals} onEdit={onEdit} />
        </>
    );
}
