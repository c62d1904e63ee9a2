// What all four calculators stand in: the saved plan that is open above, and Save Plan below.
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

import { useLeaveGuard } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import HeaderAction from '../ui/HeaderAction';
import ScreenFrame from '../ui/ScreenFrame';
import { villageTitle } from '../villages/VillageTitle';
import PlanNotice from './PlanNotice';
import SavePlanPanel from './SavePlanPanel';

/**
 * `calculator` comes from useCalculator. `result` is a small object, `{seconds}`, `{medals}` or
 * `{shiny, glowy, starry}`, that depends on the inputs and the tables alone; null when there is none.
 * Save Plan is offered once the screen `hasInput`.
 */
export default function CalculatorFrame({
    calculator,
    result,
    hasInput,
    suggestedName,
    header,
    scrollRef,
    children,
}) {
    const { t } = useWords();
    const navigation = useNavigation();
    const ownRef = useRef(null);
    const scroller = scrollRef ?? ownRef;

    const { hasUnsaved, isOpenedPlan } = calculator;
    useLeaveGuard(hasUnsaved);

    // A village's plan or a full roster puts Save Plan several screens down.
    useLayoutEffect(() => {
        const shortcut = () => (
            <HeaderAction
                icon="bookmark-outline"
                label={t('plans.goToSave')}
                onPress={() => scroller.current.scrollToEnd()}
            />
        );
        navigation.setOptions({
            headerRight: hasInput ? shortcut : undefined,
            // A saved plan stands on its own inputs, whichever village is active.
            headerTitle: isOpenedPlan ? undefined : villageTitle,
        });
    }, [navigation, t, hasInput, isOpenedPlan, scroller]);

    return (
        <ScreenFrame header={header} scrollRef={scroller}>
            <PlanNotice calculator={calculator} result={result} />
            {children}
            {hasInput && (
                <SavePlanPanel
                    calculator={calculator}
                    result={result}
                    suggestedName={suggestedName}
                />
            )}
        </ScreenFrame>
    );
}
