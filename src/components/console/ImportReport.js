// What an import would do, or did: the totals, and a line for each row of the file.
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { OUTCOME_LOOK } from '../../constants/console';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import { GAP } from '../../theme';
import AnswerCard from '../ui/AnswerCard';
import CardList from '../ui/CardList';
import ChipRow from '../ui/ChipRow';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';

const OUTCOMES = Object.keys(OUTCOME_LOOK);

/** `children` stand between the totals and the rows. */
export default function ImportReport({ report, isDone, fileName, hasDateOrder, children }) {
    const { t, terms } = useWords();
    // Refused rows, then those with a notice, are the ones to act on, so they come first.
    const [outcome, setOutcome] = useState(
        ['refused', 'added', 'duplicate'].find((name) => report[name] > 0),
    );
    const lines = useMemo(() => {
        const rows = report.rows.filter((line) => line.outcome === outcome);
        return [
            ...rows.filter(({ notices }) => notices),
            ...rows.filter(({ notices }) => !notices),
        ];
    }, [report, outcome]);

    const filters = OUTCOMES.map((value) => ({
        value,
        title: t(`import.outcomes.${value === 'added' && !isDone ? 'new' : value}`),
        count: report[value],
        showsCount: true,
    }));
    const header = (
        <>
            <AnswerCard
                tone={isDone ? 'green' : 'violet'}
                label={fileName}
                answer={t(isDone ? 'import.added' : 'import.toAdd', { count: report.added })}
                lines={[
                    t('import.duplicates', { count: report.duplicate }),
                    t('import.refused', { count: report.refused }),
                ]}
            />
            {children}
            <ChipRow
                label={t('import.rows')}
                options={filters}
                value={outcome}
                onChange={setOutcome}
            />
        </>
    );
    const describeAdded = ({ village, level, hiddenState }) =>
        [terms.level(village, level), hiddenState && t(`library.states.${hiddenState}`)]
            .filter(Boolean)
            .join(' · ');
    const renderLine = ({ row, title, reason, notices = [], ...added }) => (
        <Panel style={styles.line}>
            <ListRow
                {...OUTCOME_LOOK[outcome]}
                title={t(title ? 'import.titledRow' : 'import.row', { row, title })}
                detail={reason ? describeError(reason) : describeAdded(added)}
            />
            {notices
                .filter(({ code }) => !(hasDateOrder && code === 'importDateAmbiguous'))
                .map((notice) => (
                    <Notice key={notice.code} tone="amber" text={describeError(notice)} />
                ))}
        </Panel>
    );

    return (
        <CardList
            items={lines}
            keyOf={(_, index) => String(index)}
            header={header}
            renderCard={renderLine}
        />
    );
}

const styles = StyleSheet.create({ line: { paddingVertical: GAP.small } });
