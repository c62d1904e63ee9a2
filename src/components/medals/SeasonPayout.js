// Who gets a looked-up season's bonuses: by the clan's rule, or as its leader moves them.
import { leagueRow } from '../../../core/medals/leagues.js';
import { payClan } from '../../../core/medals/payout.js';
import { copyOfSeason } from '../../../core/medals/worksheet.js';
import { BONUS_RULES } from '../../../core/war/bonusRules.js';
import { LEAGUE_SHEETS } from '../../../core/war/sheetKind.js';
import { rosterOfSeason } from '../../../core/war/sheets.js';
import { useRecords } from '../../hooks/useRecords';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { describeResult, payoutMessage } from '../../i18n/describePayout';
import { offerUndo } from '../../store/toasts';
import RecordMark from '../records/RecordMark';
import ActionButton from '../ui/ActionButton';
import ChoiceTiles from '../ui/ChoiceTiles';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import ToggleRow from '../ui/ToggleRow';
import MessageButton from '../war/MessageButton';
import BonusCard from './BonusCard';
import BonusList from './BonusList';

export default function SeasonPayout({ reading, season, league, sheet, onChange, onCopySeason }) {
    const words = useWords();
    const { t } = words;
    const tables = useTables();
    const roster = rosterOfSeason(season, reading.clan, useRecords(LEAGUE_SHEETS));
    const { rule, bonusIds, givenAt, guaranteed } = sheet;
    const result = { ...season, league };
    const payout = payClan({ ...result, roster, rule, bonusIds, guaranteed }, tables);
    const heading = describeResult(leagueRow(league, tables), season.position, words);
    const isRunning = season === reading.season && !season.isComplete;

    function followRule(next) {
        onChange({ rule: next, bonusIds: null, givenAt: null });
        if (bonusIds) offerUndo(t('week.ruleApplied'), () => onChange({ rule, bonusIds, givenAt }));
    }
    const markGiven = () =>
        onChange({ bonusIds: payout.givenIds, givenAt: givenAt ?? new Date().toISOString() });

    function noteOn({ donations, lastBonus, hasLeft }) {
        if (hasLeft) return t('week.hasLeft');
        if (rule === 'donations') return t('week.donated', { troops: donations ?? 0 });
        return lastBonus ? t('week.lastBonus', { season: lastBonus.seasonId }) : undefined;
    }

    return (
        <>
            <BonusCard
                heading={heading}
                payout={payout}
                note={
                    isRunning
                        ? t('medals.tag.ifEndedNow')
                        : `${t('medals.tag.season')} ${season.id}`
                }
            />
            {!isRunning && !season.isComplete && (
                <Notice tone="amber" text={t('medals.tag.incompleteLine')} />
            )}
            <Panel>
                <ChoiceTiles
                    columns={2}
                    label={t('week.rule')}
                    hint={t(`week.ruleHints.${rule}`)}
                    options={BONUS_RULES.map((value) => ({
                        value,
                        title: t(`week.rules.${value}`),
                    }))}
                    value={bonusIds && !givenAt ? null : rule}
                    onChange={followRule}
                />
                <MessageButton
                    title={t('medals.roster.copy')}
                    compose={() => payoutMessage(payout, heading, words)}
                    onCopied={isRunning ? undefined : markGiven}
                />
                {!isRunning && (
                    <ToggleRow
                        label={t('week.given')}
                        hint={t('week.givenHint')}
                        value={Boolean(givenAt)}
                        onChange={(isGiven) =>
                            isGiven ? markGiven() : onChange({ givenAt: null })
                        }
                    />
                )}
                <RecordMark record={sheet} />
            </Panel>
            <Panel>
                <BonusList payout={payout} noteOn={noteOn} onEdit={onChange} />
                <ActionButton
                    kind="secondary"
                    icon="create-outline"
                    title={t('week.copySeason')}
                    onPress={() => onCopySeason(copyOfSeason(result, payout))}
                />
            </Panel>
        </>
    );
}
