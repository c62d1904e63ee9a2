// One set of inputs behind three tabs: a player's medals, a leader's bonuses, and the game's data.
import { useCallback, useRef } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { BLANK_WORKSHEET, editByHand, workOut } from '../../../core/medals/worksheet.js';
import ClanPayout from '../../components/medals/ClanPayout';
import ClanReading from '../../components/medals/ClanReading';
import LeagueField from '../../components/medals/LeagueField';
import OwnMedals from '../../components/medals/OwnMedals';
import CalculatorFrame from '../../components/plans/CalculatorFrame';
import SectionTabs from '../../components/ui/SectionTabs';
import { useCalculator } from '../../hooks/useCalculator';
import { useClanLeague } from '../../hooks/useClanLeague';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { describeResult } from '../../i18n/describePayout';
import { GAP } from '../../theme';

const SECTIONS = ['mine', 'clan', 'tag'];

export default function LeagueMedalsScreen() {
    const words = useWords();
    const { t, terms } = words;
    const tables = useTables();
    const calculator = useCalculator('medals', BLANK_WORKSHEET, 'section');
    const clanLeague = useClanLeague(calculator);
    const scroller = useRef(null);
    const isHandingOut = useRef(false);

    const { inputs, change } = calculator;
    const { section, position } = inputs;
    const edit = useCallback((part) => change((now) => editByHand(part, now)), [change]);
    const { value: sums, error } = attempt(() => workOut(inputs, tables));

    function show(next) {
        change({ section: next });
        scroller.current.scrollTo({ y: 0, animated: false });
    }
    // The roster lies under the clan's figures, and has no place until it has been laid out.
    function handOut() {
        isHandingOut.current = true;
        show('clan');
    }
    function onRosterLayout({ nativeEvent: { layout } }) {
        if (isHandingOut.current) scroller.current.scrollTo({ y: layout.y - GAP.medium });
        isHandingOut.current = false;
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
        if (section === 'tag')
            return <ClanReading inputs={inputs} {...clanLeague} onHandOut={handOut} />;
        const shared = { inputs, sums, onEdit: edit };
        return section === 'clan' ? (
            <ClanPayout {...shared} onRosterLayout={onRosterLayout} />
        ) : (
            <OwnMedals {...shared} />
        );
    }

    function describePlan({ row, own, payout }) {
        const isClan = section === 'clan';
        return {
            hasInput: true,
            result: { medals: (isClan && inputs.roster.length > 0 ? payout : own).medals },
            suggestedName: isClan
                ? t('medals.clan.planName', { league: terms.warLeague(row.id, row.name), position })
                : describeResult(row, position, words),
        };
    }

    return (
        <CalculatorFrame
            calculator={calculator}
            header={tabs}
            scrollRef={scroller}
            {...(sums && section !== 'tag' && describePlan(sums))}
        >
            {renderSection()}
        </CalculatorFrame>
    );
}
