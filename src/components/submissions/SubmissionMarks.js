// What kind of thing was sent, and for which hall.
import { useWords } from '../../hooks/useWords';
import Badge from '../ui/Badge';
import Row from '../ui/Row';

const ICONS = { layout: 'grid', screenshot: 'image', army: 'people' };

export default function SubmissionMarks({ submission: { kind, village, level }, children }) {
    const { t, terms } = useWords();
    return (
        <Row wrap>
            <Badge icon={ICONS[kind]} text={t(`sent.kinds.${kind}`)} />
            <Badge text={terms.level(village ?? 'main', level)} />
            {children}
        </Row>
    );
}
