// One set of inputs behind three tabs: a player's medals, a leader's bonuses, and the game's data.
import { useCallback, useRef } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { BLANK_WORKSHEET, editByHand, workOut } from '../../../core/medals/worksheet.js';
import ClanPayout from '../../components/medals/ClanPayout';
import ClanReading from '../../components/medals/ClanReading';
import LeagueField from '../../components/medals/LeagueField';
import OwnMedals from '../../components/medals/OwnMedals';
import PlanNotice from '../../components/plans/PlanNotice';
import SavePlanPanel from '../../components/plans/SavePlanPanel';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SectionTabs from '../../components/ui/SectionTabs';
import { useCalculator } from '../../hooks/useCalculator';
import { useClanLeague } from '../../hooks/useClanLeague';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { describeResult } from '../../i18n/describePayout';

const SECTIONS = ['mine', 'clan', 'tag'];

export default function LeagueMedalsScreen() {
    const words = useWords();
    const { t, terms } = words;
    const tables = useTables();
    const calculator = useCalculator('medals', BLANK_WORKSHEET);
    const clanLeague = useClanLeague(calculator);
    const scroller = useRef(null);

    const { inputs, change } = calculator;
    const { section, position } = inputs;
    const edit = useCallback((part) => change((now) => editByHand(part, now)), [change]);
    const { value: sums, error } = attempt(() => workOut(inputs, tables));

    function show(next) {
        change({ section: next });
        scroller.current?.scrollTo({ y: 0, animated: false });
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
        // A curator can retire a league that a draft or a plan still names.
        if (error) return <LeagueField error={error} onChange={(league) => edit({ league })} />;
        if (section === 'tag') {
            return <ClanReading inputs={inputs} {...clanLeague} onHandOut={() => show('clan')} />;
        }

        const { row, own, payout } = sums;
        const isClan = section === 'clan';
        const result = { medals: (isClan && inputs.roster.length > 0 ? payout : own).medals };
        const Section = isClan ? ClanPayout : OwnMedals;
        const suggestedName = isClan
            ? t('medals.clan.planName', { league: terms.warLeague(row.id, row.name), position })
            : describeResult(row, position, words);
        return (
            <>
                <PlanNotice calculator={calculator} result={result} />
                <Section inputs={inputs} sums={sums} onEdit={edit} />
                <SavePlanPanel
                    calculator={calculator}
                    result={result}
                    suggestedName={suggestedName}
                />
            </>
        );
    }

    return (
        <ScreenFrame header={tabs} scrollRef={scroller}>
            {renderSection()}
        </ScreenFrame>
    );
}
