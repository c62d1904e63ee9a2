import { siteOf } from '../../../core/armies/videoAddress.js';
import { useWords } from '../../hooks/useWords';
import { openAddress } from '../../lib/links';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';

// A paragraph that opens with a word or two and a colon, such as "Funnel:", gets them in bold.
const LEAD_IN = /^[^:.]{1,20}:(?= )/;

export default function StrategyNotes({ army: { notes, videoUrl, isModelWritten } }) {
    const { t } = useWords();
    const paragraphs = notes.split('\n').filter((paragraph) => paragraph.trim() !== '');
    if (paragraphs.length === 0 && !videoUrl) return null;

    return (
        <Panel title={t('armies.notes')}>
            {isModelWritten && <Notice tone="slate" text={t('armies.modelWritten')} />}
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
            {Boolean(videoUrl) && (
                <ListRow
                    role="link"
                    icon="play-circle"
                    tone="violet"
                    title={t('armies.watchVideo')}
                    detail={siteOf(videoUrl)}
                    onPress={() => openAddress(videoUrl)}
                />
            )}
        </Panel>
    );
}
