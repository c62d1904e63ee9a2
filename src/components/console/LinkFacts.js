// What a layout's link says about it. The link decides, so there is nothing here to choose.
import { useWords } from '../../hooks/useWords';
import Badge from '../ui/Badge';
import Row from '../ui/Row';

export default function LinkFacts({ place: { village, level, hall } }) {
    const { t, terms } = useWords();
    return (
        <Row wrap aria-live="polite">
            <Badge tone="green" icon="checkmark-circle" text={t(`layouts.villages.${village}`)} />
            <Badge tone="green" text={terms.level(village, level)} />
            {village === 'capital' && (
                <Badge tone="green" text={`${terms.capitalHall(level)} ${hall}`} />
            )}
        </Row>
    );
}
