// Three tabs: a player's medals and a typed clan's, which share their inputs, and a clan's real week.
import { useLayoutEffect, useRef } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { explainMedals } from '../../../core/medals/forecast.js';
import { leagueRow } from '../../../core/medals/leagues.js';
import { payClan } from '../../../core/medals/payout.js';
import { BLANK_WORKSHEET, subjectOfPlan } from '../../../core/medals/worksheet.js';
import ClanPayout from '../../components/medals/ClanPayout';
import ClanWeek from '../../components/medals/ClanWeek';
import LeagueField from '../../components/medals/LeagueField';
import OwnMedals from '../../components/medals/OwnMedals';
import CalculatorFrame from '../../components/plans/CalculatorFrame';
import SectionTabs from '../../components/ui/SectionTabs';
import { useCalculator } from '../../hooks/useCalculator';
import { useWeekClan } from '../../hooks/useClanLeague';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { describeResult } from '../../i18n/describePayout';
import { offerUndo } from '../../store/toasts';

const SECTIONS = ['mine', 'clan', 'tag'];
const OPTIONS = { tabInput: 'section', subjectOf: subjectOfPlan };

export default function LeagueMedalsScreen({ route }) {
    const words = useWords();
    const { t, terms } = words;
    const tables = useTables();
    const calculator = useCalculator('medals', BLANK_WORKSHEET, OPTIONS);
    const [clanTag, pickClan] = useWeekClan();
    const scroller = useRef(null);

    const { inputs, change } = calculator;
    const { section, position, roster } = inputs;
    // A curator can retire a league that a draft or a plan still names.
    const { value: row, error } = attempt(() => leagueRow(inputs.league, tables));
    const own = row && explainMedals(inputs, tables);
    const paid = attempt(() => payClan(inputs, tables));

    const ledTo = route.params?.clan;
    useLayoutEffect(() => {
        if (ledTo) change({ section: 'tag' });
    }, [ledTo, change]);

    function show(next, part) {
        change({ ...part, section: next });
        scroller.current.scrollTo({ y: 0, animated: false });
    }
    function copySeason(copy) {
        show('clan', copy);
        if (roster.length > 0) offerUndo(t('week.rosterReplaced'), () => show('clan', inputs));
    }
    const tabs = (
        <SectionTabs
            label={t('medals.section')}
            options={SECTIONS.map((value) => ({ value, title: t(`medals.sections.${value}`) }))}
            value={section}
            onChange={show}
        />
    );

    function renderSection() {
        if (section === 'tag') {
            return <ClanWeek clanTag={clanTag} onPickClan={pickClan} onCopySeason={copySeason} />;
        }
        if (error) return <LeagueField error={error} onChange={(league) => change({ league })} />;
        const shared = { inputs, row, onEdit: change };
        return section === 'clan' ? (
            <ClanPayout {...shared} paid={paid} />
        ) : (
            <OwnMedals {...shared} own={own} />
        );
    }

    function describePlan() {
        if (section === 'mine' && row) {
            const suggestedName = describeResult(row, position, words);
            return { hasInput: true, result: { medals: own.medals }, suggestedName };
        }
        if (section !== 'clan' || !paid.value) return {};
        const league = terms.warLeague(row.id, row.name);
        return {
            hasInput: true,
            result: { medals: (roster.length > 0 ? paid.value : own).medals },
            suggestedName: t('medals.clan.planName', { league, position }),
        };
    }

    return (
        <CalculatorFrame
            calculator={calculator}
            header={tabs}
            scrollRef={scroller}
            {...describePlan()}
        >
            {renderSection()}
        </CalculatorFrame>
    );
}
