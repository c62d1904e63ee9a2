// My clan: a result and a roster typed by hand, for its bonuses or its remaining line-ups.
import { useState } from 'react';

import { roundsLeftFor, squadOfRoster } from '../../../core/war/rotation.js';
import { MOST_WARS } from '../../../core/war/rules.js';
import { useWords } from '../../hooks/useWords';
import { describeResult } from '../../i18n/describePayout';
import ChoiceTiles from '../ui/ChoiceTiles';
import NumberStepper from '../ui/NumberStepper';
import Panel from '../ui/Panel';
import BonusCard from './BonusCard';
import RosterPanel from './RosterPanel';
import RotationPlan from './RotationPlan';
import StandingFields from './StandingFields';
import WarSizeField from './WarSizeField';

const VIEWS = { bonuses: 'week.views.bonuses', lineUps: 'war.lineUps' };

/** `paid` is `{value, error}`: there is no payout for a war size that the league lacks. */
export default function ClanPayout({ inputs, row, paid: { value: payout, error }, onEdit }) {
    const words = useWords();
    const { t } = words;
    const [view, setView] = useState('bonuses');
    const { roster, league, position, warSize } = inputs;
    const heading = describeResult(row, position, words);
    const canPlan = Boolean(payout) && roster.length > 0;
    const roundsLeft = inputs.roundsLeft ?? roundsLeftFor(roster);
    const sizeField = (
        <WarSizeField sizes={row.sizes} value={warSize} error={error} onEdit={onEdit} />
    );

    const renderBonuses = () => (
        <>
            {payout && <BonusCard heading={heading} payout={payout} />}
            <Panel>
                <StandingFields inputs={inputs} onEdit={onEdit} />
                {sizeField}
                <NumberStepper
                    label={t('medals.clan.warsWon')}
                    value={inputs.warsWon}
                    max={MOST_WARS}
                    onChange={(warsWon) => onEdit({ warsWon })}
                />
            </Panel>
            {payout && (
                <RosterPanel inputs={inputs} payout={payout} heading={heading} onEdit={onEdit} />
            )}
        </>
    );
    const renderLineUps = () => (
        <RotationPlan
            squad={squadOfRoster(roster, roundsLeft)}
            choices={inputs}
            result={{ league, position, warSize }}
            onChoose={onEdit}
        >
            {sizeField}
            <NumberStepper
                label={t('week.roundsLeft')}
                hint={roundsLeft === MOST_WARS && t('week.fromNoStars')}
                value={roundsLeft}
                min={1}
                max={MOST_WARS}
                onChange={(rounds) => onEdit({ roundsLeft: rounds })}
            />
        </RotationPlan>
    );

    return (
        <>
            {canPlan && (
                <ChoiceTiles
                    bare
                    columns={2}
                    label={t('week.view')}
                    options={Object.entries(VIEWS).map(([value, key]) => ({
                        value,
                        title: t(key),
                    }))}
                    value={view}
                    onChange={setView}
                />
            )}
            {canPlan && view === 'lineUps' ? renderLineUps() : renderBonuses()}
        </>
    );
}
