// The way to stored text that could not be read. It draws nothing on a sound device.
import { copyText } from '../../actions/copying';
import { discardSetAside, readSetAside } from '../../actions/setAside';
import { useConfirm } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { useSetAside } from '../../store/setAside';
import { showFailure } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';

export default function SetAsideNotice() {
    const { t } = useWords();
    const ask = useConfirm();
    if (!useSetAside(({ keys }) => keys.length > 0)) return null;

    async function discard() {
        const question = { title: t('records.discardAsideTitle'), yes: t('common.delete') };
        if (await ask(question)) await discardSetAside().catch(showFailure);
    }
    return (
        <Panel>
            <Notice tone="amber" text={t('records.setAside')} />
            <ActionButton
                kind="secondary"
                icon="copy-outline"
                title={t('records.copyAside')}
                onPress={() => readSetAside().then(copyText, showFailure)}
            />
            <ActionButton kind="plain" title={t('records.discardAside')} onPress={discard} />
        </Panel>
    );
}
