import { copyText } from '../../actions/copying';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';

export default function TranslationResult({ answer: { result, source }, target, languages }) {
    const { t } = useWords();
    if (source === target) return <Notice text={t('translate.unchanged')} />;

    const nameOf = (wanted) => languages.find(({ code }) => code === wanted)?.name;
    const names = { source: nameOf(source), target: nameOf(target) };
    return (
        <Panel
            aria-live="polite"
            title={names.source ? t('translate.direction', names) : names.target}
        >
            <AppText selectable>{result}</AppText>
            <ActionButton
                kind="secondary"
                icon="copy-outline"
                title={t('translate.copy')}
                onPress={() => copyText(result)}
            />
        </Panel>
    );
}
