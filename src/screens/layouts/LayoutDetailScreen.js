import DetailPicture from '../../components/layouts/DetailPicture';
import ReportLink from '../../components/layouts/ReportLink';
import ItemFrame from '../../components/library/ItemFrame';
import NewMark from '../../components/library/NewMark';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import FactRow from '../../components/ui/FactRow';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import { CATEGORY_LOOK } from '../../constants/library';
import { useWords } from '../../hooks/useWords';

export default function LayoutDetailScreen({ route }) {
    const { t, terms, format } = useWords();

    const renderLayout = (layout) => (
        <>
            <DetailPicture layout={layout} />
            <Panel>
                <AppText size="title" role="heading" aria-level={2}>
                    {layout.title}
                </AppText>
                <Row wrap>
                    <Badge
                        text={t(`layouts.categories.${layout.category}`)}
                        {...CATEGORY_LOOK[layout.category]}
                    />
                    {layout.traits.map((trait) => (
                        <Badge key={trait} text={t(`layouts.traits.${trait}`)} />
                    ))}
                    <NewMark item={layout} />
                </Row>
                <FactRow
                    label={t('library.level')}
                    value={terms.level(layout.village, layout.level)}
                />
                {layout.village === 'capital' && (
                    <FactRow label={terms.capitalHall(layout.level)} value={layout.hall} />
                )}
                {layout.publishedAt && (
                    <FactRow label={t('library.added')} value={format.date(layout.publishedAt)} />
                )}
                <FactRow label={t('library.copyCount')} value={format.number(layout.copyCount)} />
                {Boolean(layout.credit) && (
                    <FactRow label={t('layouts.credit')} value={layout.credit} />
                )}
            </Panel>
            <ReportLink layout={layout} />
        </>
    );

    return (
        <ItemFrame itemType="layout" id={route.params.id}>
            {renderLayout}
        </ItemFrame>
    );
}
