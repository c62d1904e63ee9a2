// What every form that sends to the library ends with: consent, credit, the limits and Send.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { DAILY_LIMIT, WAITING_LIMIT } from '../../../core/submissions/vocabulary.js';
import { SHELF } from '../../constants/library';
import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Labelled from '../ui/Labelled';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import ScreenFrame from '../ui/ScreenFrame';
import ToggleRow from '../ui/ToggleRow';
import PlayersOnly from './PlayersOnly';

/** `sending` is from `useSending`. An error about one of `fields` is the children's to show. */
export default function SendFrame({ itemType, sending, fields, children }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const profile = useProfile();
    const scroller = useRef(null);
    const { form, error, change } = sending;
    const field = error?.details?.field;
    const isAboutChildren = fields.includes(field);

    useEffect(() => {
        if (field === 'agrees') scroller.current?.scrollToEnd({ animated: false });
        else if (isAboutChildren) scroller.current?.scrollTo({ y: 0, animated: false });
    }, [error, field, isAboutChildren]);

    function actionFor({ code, details }) {
        const view = (...to) => ({ title: t('sent.view'), onPress: () => navigation.push(...to) });
        if (details?.id) return view(SHELF[itemType].screen, { id: details.id });
        if (code === 'alreadySent' || code === 'tooManyWaiting') return view(SCREEN.submissions);
        return undefined;
    }

    const footer = (
        <>
            {error && !isAboutChildren && field !== 'agrees' && (
                <Notice error={error} action={actionFor(error)} />
            )}
            <ActionButton
                icon="cloud-upload"
                title={t('submit.send')}
                busy={sending.isBusy}
                onPress={sending.send}
            />
        </>
    );

    return (
        <PlayersOnly>
            <ScreenFrame scrollRef={scroller} footer={footer}>
                {children}
                <Panel>
                    <Labelled error={sending.errorOf('agrees')}>
                        <ToggleRow
                            label={t('submit.agree')}
                            hint={t('submit.agreeLine')}
                            value={form.agrees}
                            onChange={(agrees) => change({ agrees })}
                        />
                    </Labelled>
                    <ToggleRow
                        label={t('submit.credit', { name: profile?.displayName })}
                        hint={t('submit.creditLine')}
                        value={form.isCredited}
                        onChange={(isCredited) => change({ isCredited })}
                    />
                </Panel>
                <AppText size="caption" tone="soft" center>
                    {t('submit.limits', { waiting: WAITING_LIMIT, daily: DAILY_LIMIT })}
                </AppText>
            </ScreenFrame>
        </PlayersOnly>
    );
}
