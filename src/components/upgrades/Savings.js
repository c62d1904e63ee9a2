import { bestMagicUses } from '../../../core/upgrades/outlook.js';
import { timeIn } from '../../../core/upgrades/timeline.js';
import { BEST_GOLD_PASS, weighHelp } from '../../../core/upgrades/whatIfs.js';
import { useTables } from '../../hooks/useTables';
import Labelled from '../ui/Labelled';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import JobGlyph from './JobGlyph';
import { useScheduleWords } from './useScheduleWords';
import { useWeights } from './useWeights';

export default function Savings({ inputsNow, schedule, moment }) {
    const { t, terms, format, names } = useScheduleWords();
    const { builder, goldPass } = useWeights(weighHelp, inputsNow) ?? {};
    const uses = bestMagicUses(schedule, moment, useTables());
    if (!builder && !goldPass && uses.length === 0) return null;

    const saving = (key, seconds) =>
        seconds > 0 ? t(key, { time: format.duration(seconds) }) : t('upgrades.savings.none');

    const renderUse = ({ magic, job }) => (
        <ListRow
            key={magic}
            leading={<JobGlyph job={job} />}
            title={names.job(job)}
            detail={[
                t('upgrades.savings.magicSaves', {
                    book: t(`upgrades.books.${magic}`),
                    time: format.duration(job.end - job.start),
                }),
                t('upgrades.savings.plannedFor', {
                    date: format.date(timeIn(schedule, job.start)),
                }),
            ].join('\n')}
        />
    );

    return (
        <Panel title={t('upgrades.savings.title')}>
            {builder && (
                <ListRow
                    icon="person-add"
                    tone="violet"
                    title={t('upgrades.savings.builder')}
                    detail={saving('upgrades.savings.builderSaves', builder.builders)}
                />
            )}
            {goldPass && (
                <ListRow
                    icon="ticket"
                    tone="amber"
                    title={t('upgrades.savings.goldPass', {
                        name: terms.word('goldPass'),
                        percent: BEST_GOLD_PASS,
                    })}
                    detail={saving('upgrades.savings.goldPassSaves', goldPass.overall)}
                />
            )}
            {uses.length > 0 && (
                <Labelled label={t('upgrades.savings.magic')} hint={t('upgrades.savings.hammer')}>
                    {uses.map(renderUse)}
                </Labelled>
            )}
        </Panel>
    );
}
