// What can be done with the ticked items. Pass it as ScreenFrame's `footer`.
import { StyleSheet } from 'react-native';

import { useConfirm } from '../../hooks/useConfirm';
import { useStateChange } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';

const STEPS = [
    { state: 'retired', kind: 'danger', titleKey: 'common.retire' },
    { state: 'published', kind: 'primary', titleKey: 'common.publish' },
];

/** `listedState` is the state of everything in the list, if they all share one. */
export default function SelectionBar({ itemType, selection, listedState }) {
    const { t } = useWords();
    const ask = useConfirm();
    const { mutate, isPending, variables } = useStateChange(itemType);
    const { ids } = selection;
    const count = ids.length;

    async function take({ state, titleKey }) {
        // Most of a large selection has never been on the screen.
        const question = { title: t(`selection.ask.${state}`, { count }), yes: t(titleKey) };
        if (count === 1 || (await ask(question)))
            mutate({ ids, state }, { onSuccess: selection.clear });
    }

    return (
        <>
            <Row>
                <IconAction icon="close" label={t('selection.none')} onPress={selection.clear} />
                <AppText bold aria-live="polite" style={styles.count}>
                    {t('selection.count', { count })}
                </AppText>
                {!selection.isAll && (
                    <ActionButton
                        compact
                        kind="plain"
                        title={t('selection.all')}
                        busy={selection.isSelectingAll}
                        style={styles.all}
                        onPress={selection.selectAll}
                    />
                )}
            </Row>
            <Row even={120}>
                {STEPS.filter(({ state }) => state !== listedState).map((step) => (
                    <ActionButton
                        key={step.state}
                        kind={step.kind}
                        title={t(step.titleKey)}
                        label={`${t(step.titleKey)}: ${t('selection.count', { count })}`}
                        busy={isPending && variables.state === step.state}
                        disabled={isPending || selection.isSelectingAll}
                        onPress={() => take(step)}
                    />
                ))}
            </Row>
        </>
    );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, flexShrink: 1 }, all: { flexShrink: 1 } });
