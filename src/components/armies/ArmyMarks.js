import { DIFFICULTY_TONE } from '../../constants/armies';
import { CATEGORY_LOOK } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import NewMark from '../library/NewMark';
import Badge from '../ui/Badge';
import Row from '../ui/Row';

export default function ArmyMarks({ army, showsLevel }) {
    const { t, terms } = useWords();
    const { difficulty, purpose, level } = army;
    return (
        <Row wrap gap={6}>
            <Badge
                solid
                tone={DIFFICULTY_TONE[difficulty]}
                text={t(`armies.difficulties.${difficulty}`)}
            />
            <Badge text={t(`layouts.categories.${purpose}`)} {...CATEGORY_LOOK[purpose]} />
            {showsLevel && <Badge text={terms.level('main', level)} />}
            <NewMark item={army} />
        </Row>
    );
}
