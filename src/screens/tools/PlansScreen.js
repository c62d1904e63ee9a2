import { deletePlan, syncPlans } from '../../actions/plans';
import CardList from '../../components/ui/CardList';
import IconAction from '../../components/ui/IconAction';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { CALCULATORS } from '../../constants/tools';
import { useConfirm } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { describePlanResult } from '../../i18n/describePlanResult';
import { usePlans } from '../../store/plans';
import { showFailure } from '../../store/toasts';

export default function PlansScreen({ navigation }) {
    const words = useWords();
    const { t, format } = words;
    const ask = useConfirm();
    const plans = usePlans((stored) => stored.plans);

    async function remove(plan) {
        const question = {
            title: t('plans.deleteTitle', { name: plan.name }),
            yes: t('common.delete'),
        };
        if (await ask(question)) await deletePlan(plan).catch(showFailure);
    }

    function renderPlan(plan) {
        const { screen, icon, tone } = CALCULATORS[plan.tool];
        const name = plan.name || t(`screens.${screen}`);
        const label = t('common.deleteNamed', { name });
        return (
            <Panel>
                <ListRow
                    icon={icon}
                    tone={tone}
                    title={name}
                    detail={`${describePlanResult(plan.result, words)}\n${t(`screens.${screen}`)} · ${format.date(plan.updatedAt)}`}
                    trailing={
                        <IconAction
                            icon="trash-outline"
                            label={label}
                            onPress={() => remove(plan)}
                        />
                    }
                    onPress={() => navigation.navigate(screen, { planId: plan.id })}
                />
            </Panel>
        );
    }

    const empty = (
        <Placeholder
            icon="bookmarks"
            title={t('plans.empty')}
            line={t('plans.emptyLine')}
            action={{ title: t('plans.openTools'), onPress: navigation.goBack }}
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
