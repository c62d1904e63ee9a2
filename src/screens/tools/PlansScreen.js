import { PLANS } from '../../../core/plans/planKind.js';
import { deleteRecord, syncKind } from '../../actions/records';
import PlanCard from '../../components/plans/PlanCard';
import SetAsideNotice from '../../components/records/SetAsideNotice';
import CardList from '../../components/ui/CardList';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useNow } from '../../hooks/useNow';
import { useFreshRecords } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';
import { useSetAside } from '../../store/setAside';
import { offerUndo, showFailure } from '../../store/toasts';

export default function PlansScreen({ navigation }) {
    const { t } = useWords();
    const plans = useFreshRecords(PLANS);
    const hasSetAside = useSetAside(({ keys }) => keys.length > 0);
    const now = useNow();
    const remove = ({ id }, name) =>
        offerUndo(t('records.deleted', { name }), deleteRecord(PLANS, id));

    const renderPlan = (plan) => (
        <PlanCard
            plan={plan}
            now={now}
            onOpen={(screen) => navigation.navigate(screen, { planId: plan.id })}
            onDelete={(name) => remove(plan, name)}
        />
    );
    const openTools = () => navigation.popTo(SCREEN.tabs, { screen: SCREEN.tools });
    const empty = (
        <Placeholder
            icon="bookmarks"
            title={t('plans.empty')}
            line={t('plans.emptyLine')}
            action={{ title: t('plans.openTools'), onPress: openTools }}
        />
    );
    return (
        <ScreenFrame scroll={false}>
            <CardList
                items={plans}
                renderCard={renderPlan}
                header={hasSetAside ? <SetAsideNotice /> : undefined}
                empty={empty}
                onRefresh={() => syncKind(PLANS).catch(showFailure)}
            />
        </ScreenFrame>
    );
}
