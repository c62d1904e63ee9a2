// The one place to paste any link. A layout is kept here; an army or a set goes on to its screen.
import { useEffect, useMemo, useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { OWN_BASES } from '../../../core/bases/ownBaseKind.js';
import { sortPastedLink } from '../../../core/bases/pastedLink.js';
import { placeOfBase } from '../../../core/bases/placeOfBase.js';
import { titleFor } from '../../../core/bases/titleFor.js';
import { saveRecord } from '../../actions/records';
import BaseFields from '../../components/bases/BaseFields';
import { useBaseWords } from '../../components/bases/useBaseWords';
import LinkFacts from '../../components/console/LinkFacts';
import CopyButton from '../../components/library/CopyButton';
import ActionButton from '../../components/ui/ActionButton';
import Notice from '../../components/ui/Notice';
import Panel from '../../components/ui/Panel';
import PasteField from '../../components/ui/PasteField';
import Row from '../../components/ui/Row';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useLeaveGuard } from '../../hooks/useConfirm';
import { useRecords } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';
import { showFailure, showToast } from '../../store/toasts';

export default function AddBaseScreen({ navigation, route }) {
    const { t } = useWords();
    const wordsOf = useBaseWords();
    const [text, setText] = useState(String(route.params?.link ?? ''));
    const [words, setWords] = useState({ title: '', note: '' });
    const [isKept, setKept] = useState(false);
    const { gameLink, hasArmy, set, error } = useMemo(() => sortPastedLink(text), [text]);
    const form = { ...words, gameLink };
    const bases = useRecords(OWN_BASES);
    const twin = !isKept && bases.find((base) => base.gameLink === gameLink);

    useLeaveGuard(Boolean(words.title || words.note) && !isKept);
    useEffect(() => {
        if (isKept) navigation.popTo(SCREEN.favourites, { section: 'bases' });
        else if (set) navigation.replace(SCREEN.sharedSet, set);
        else if (hasArmy && !gameLink) navigation.replace(SCREEN.armyCheck, { link: text });
    }, [navigation, isKept, set, hasArmy, gameLink, text]);

    function keep() {
        const saving = attempt(() => saveRecord(OWN_BASES, { ...form, title: titleFor(form) }));
        if (saving.error) return showFailure(saving.error);
        showToast(t('bases.kept'), 'green');
        setKept(true);
    }

    const view = (...to) => ({ title: t('sent.view'), onPress: () => navigation.push(...to) });
    const footer = gameLink && (
        <Row even={110}>
            <CopyButton
                kind={twin ? 'primary' : 'secondary'}
                itemType="layout"
                item={{ title: titleFor(twin || form), gameLink }}
            />
            {!twin && (
                <ActionButton
                    icon="bookmark"
                    title={t('bases.keep')}
                    busy={isKept}
                    onPress={keep}
                />
            )}
        </Row>
    );

    return (
        <ScreenFrame footer={footer}>
            <Panel>
                <PasteField
                    label={t('bases.anyLink')}
                    hint={!gameLink && t('bases.anyLinkLine')}
                    error={error}
                    value={text}
                    onChangeText={setText}
                />
                {gameLink && <LinkFacts place={placeOfBase(form)} />}
                {gameLink && hasArmy && (
                    <Notice
                        text={t('bases.alsoArmy')}
                        action={view(SCREEN.armyCheck, { link: text })}
                    />
                )}
                {twin && (
                    <Notice
                        text={t('bases.alreadyKept', wordsOf(twin))}
                        action={view(SCREEN.ownBase, { id: twin.id })}
                    />
                )}
                {gameLink && !twin && (
                    <BaseFields form={form} change={(part) => setWords({ ...words, ...part })} />
                )}
            </Panel>
        </ScreenFrame>
    );
}
