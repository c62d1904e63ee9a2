import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';

// A paragraph that opens with a word or two and a colon, such as "Funnel:", gets them in bold.
const LEAD_IN = /^[^:.]{1,20}:(?= )/;

export default function StrategyNotes({ notes }) {
    const { t } = useWords();
    const paragraphs = notes.split('\n').filter((paragraph) => paragraph.trim() !== '');
    if (paragraphs.length === 0) return null;

    return (
        <Panel title={t('armies.notes')}>
            {paragraphs.map((paragraph, index) => {
                const leadIn = LEAD_IN.exec(paragraph)?.[0] ?? '';
                return (
                    <AppText key={index} selectable>
                        <AppText bold tone="violet">
                            {leadIn}
                        </AppText>
                        {paragraph.slice(leadIn.length)}
                    </AppText>
                );
            })}
        </Panel>
    );
}
