import { CATEGORY_LOOK, TRAIT_ICON, listedTime } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import NewMark from '../library/NewMark';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import FactRow from '../ui/FactRow';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import OpenedMark from './OpenedMark';

export default function LayoutFacts({ layout }) {
    const { t, terms, format } = useWords();
    const { village, level, category } = layout;
    const facts = [
        [t('library.level'), terms.level(village, level)],
        [terms.capitalHall(level), village === 'capital' && layout.hall],
        [t('library.added'), layout.listedOn && format.date(listedTime(layout))],
        [t('library.copyCount'), format.number(layout.copyCount)],
        [t('layouts.credit'), layout.credit],
        [t('submit.sentBy'), layout.sentBy],
        [t('submit.pictureBy'), layout.pictureBy],
    ].filter(([, value]) => value);

    return (
        <Panel>
            <AppText size="title" role="heading" aria-level={2}>
                {layout.title}
            </AppText>
            <Row wrap>
                <Badge text={t(`layouts.categories.${category}`)} {...CATEGORY_LOOK[category]} />
                {layout.traits.map((trait) => (
                    <Badge
                        key={trait}
                        icon={TRAIT_ICON[trait]}
                        text={t(`layouts.traits.${trait}`)}
                    />
                ))}
                <NewMark item={layout} />
            </Row>
            <OpenedMark layout={layout} size="small" />
            {Boolean(layout.note) && <AppText>{layout.note}</AppText>}
            {facts.map(([label, value]) => (
                <FactRow key={label} label={label} value={value} />
            ))}
        </Panel>
    );
}
