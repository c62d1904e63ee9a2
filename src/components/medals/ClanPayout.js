// My clan: the bonuses that a leader has to hand out, and what each member gets.
import { MOST_WARS } from '../../../core/war/rules.js';
import { CALCULATORS } from '../../constants/tools';
import { useWords } from '../../hooks/useWords';
import { describeResult } from '../../i18n/describePayout';
import AnswerCard from '../ui/AnswerCard';
import ChoiceTiles from '../ui/ChoiceTiles';
import NumberStepper from '../ui/NumberStepper';
import Panel from '../ui/Panel';
import RosterPanel from './RosterPanel';
import StandingFields from './StandingFields';

export default function ClanPayout({
    inputs,
    sums: { row, warSize, payout },
    onEdit,
    onRosterLayout,
}) {
    const words = useWords();
    const { t } = words;
    const heading = describeResult(row, inputs.position, words);
    const { available, guaranteed, bonusSize, members, medals } = payout;

    return (
        <>
            <AnswerCard
                tone={CALCULATORS.medals.tone}
                label={heading}
                answer={t('medals.clan.bonuses', { count: available })}
                lines={[
                    t('medals.clan.bonusSum', { guaranteed, won: inputs.warsWon }),
                    t('medals.clan.bonusWorth', { size: bonusSize }),
                    members.length > 0 && t('medals.clan.total', { count: medals }),
                ]}
            />
            <Panel>
                <StandingFields inputs={inputs} onEdit={onEdit} />
                <ChoiceTiles
                    label={t('medals.clan.warSize')}
                    options={row.sizes.map((size) => ({
                        value: size,
                        title: t('medals.clan.size', { size }),
                    }))}
                    value={warSize}
                    onChange={(size) => onEdit({ warSize: size })}
                />
                <NumberStepper
                    label={t('medals.clan.warsWon')}
                    value={inputs.warsWon}
                    max={MOST_WARS}
                    onChange={(warsWon) => onEdit({ warsWon })}
                />
            </Panel>
            <RosterPanel
                inputs={inputs}
                payout={payout}
                heading={heading}
                onEdit={onEdit}
                onLayout={onRosterLayout}
            />
        </>
    );
}
