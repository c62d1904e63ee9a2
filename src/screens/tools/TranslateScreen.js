// The text lives in this screen alone: chat is never written to the device.
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { CHAT_TEXT_LIMIT, cutChatText } from '../../../core/translation/chatText.js';
import TranslationResult from '../../components/translation/TranslationResult';
import ActionButton from '../../components/ui/ActionButton';
import AppText from '../../components/ui/AppText';
import Notice from '../../components/ui/Notice';
import Panel from '../../components/ui/Panel';
import PasteField from '../../components/ui/PasteField';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SelectField from '../../components/ui/SelectField';
import { useChatTranslation, useTargetLanguage } from '../../hooks/useTranslate';
import { useWords } from '../../hooks/useWords';

const DETECT = 'detect';

export default function TranslateScreen() {
    const { t } = useWords();
    const { query, languages, locale, target, chooseTarget } = useTargetLanguage();
    const [typed, setTyped] = useState(() => cutChatText(''));
    const [source, setSource] = useState(DETECT);
    const translation = useChatTranslation();

    function translate() {
        Keyboard.dismiss();
        if (query.isError) query.refetch();
        translation.mutate({
            text: typed.text,
            target,
            locale,
            ...(source !== DETECT && { source }),
        });
    }
    // An answer belongs to the text and language that it was asked for.
    const replacing = (change) => (value) => {
        translation.reset();
        change(value);
    };

    const failure = translation.error ?? query.error;
    const field = failure?.details?.field;
    const retry = {
        title: t('common.retry'),
        onPress: translation.error ? translate : query.refetch,
    };
    const limit = CHAT_TEXT_LIMIT;
    const options = languages.map(({ code, name, ownName }) => ({
        value: code,
        title: name,
        detail: code === locale ? undefined : ownName,
    }));

    if (query.isSuccess && languages.length === 0) {
        return (
            <ScreenFrame>
                <Placeholder
                    icon="language"
                    title={t('translate.notSetUp')}
                    line={t('translate.notSetUpLine')}
                />
            </ScreenFrame>
        );
    }
    return (
        <ScreenFrame>
            <Panel>
                <PasteField
                    exact={false}
                    label={t('translate.text')}
                    placeholder={t('translate.placeholder')}
                    hint={t('translate.length', { length: typed.length, limit })}
                    error={field === 'text' ? failure : undefined}
                    value={typed.text}
                    onChangeText={replacing((text) => setTyped(cutChatText(text)))}
                />
                {typed.isCut && <Notice tone="amber" text={t('translate.cut', { limit })} />}
                {languages.length > 0 && (
                    <>
                        <SelectField
                            label={t('translate.source')}
                            options={[{ value: DETECT, title: t('translate.detect') }, ...options]}
                            value={source}
                            onChange={replacing(setSource)}
                        />
                        <SelectField
                            label={t('translate.target')}
                            options={options}
                            value={target}
                            onChange={replacing(chooseTarget)}
                        />
                    </>
                )}
                <ActionButton
                    icon="language"
                    title={t('translate.action')}
                    busy={translation.isPending || query.isPending}
                    onPress={translate}
                />
            </Panel>
            {failure && field !== 'text' && <Notice error={failure} action={retry} />}
            {translation.data && (
                <TranslationResult
                    answer={translation.data}
                    target={target}
                    languages={languages}
                />
            )}
            <AppText size="caption" tone="soft" center>
                {t('translate.privacy')}
            </AppText>
        </ScreenFrame>
    );
}
