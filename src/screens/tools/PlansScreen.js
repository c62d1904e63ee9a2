import { deletePlan, syncPlans } from '../../actions/plans';
import PlanCard from '../../components/plans/PlanCard';
import CardList from '../../components/ui/CardList';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useConfirm } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { usePlans } from '../../store/plans';
import { showFailure } from '../../store/toasts';

export default function PlansScreen({ navigation }) {
    const { t } = useWords();
    const ask = useConfirm();
    const plans = usePlans((stored) => stored.plans);

    async function remove(plan, name) {
        const question = { title: t('plans.deleteTitle', { name }), yes: t('common.delete') };
        if (await ask(question)) await deletePlan(plan).catch(showFailure);
    }

    const renderPlan = (plan) => (
        <PlanCard
            plan={plan}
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
                empty={empty}
                onRefresh={() => syncPlans().catch(showFailure)}
            />
        </ScreenFrame>
    );
}
