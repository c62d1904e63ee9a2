// One submission before a curator. Mount it with a `key`, so that a double tap stops at this one.
import { useState } from 'react';

import { titleFor } from '../../../core/bases/titleFor.js';
import { ITEM_TYPE_OF_KIND, REASONS_OF_KIND } from '../../../core/submissions/vocabulary.js';
import { SHELF } from '../../constants/library';
import { useLinkedArmy } from '../../hooks/useArmy';
import { useWords } from '../../hooks/useWords';
import ArmyContents from '../armies/ArmyContents';
import ActionButton from '../ui/ActionButton';
import Labelled from '../ui/Labelled';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import ScreenFrame from '../ui/ScreenFrame';
import ReviewSummary from './ReviewSummary';
import WaitingPicture from './WaitingPicture';

function SentArmy({ army }) {
    return <ArmyContents contents={useLinkedArmy(army.gameLink).contents} hall={army.level} />;
}

/** `queue` is from `useReviewQueue`. */
export default function Review({ queue: { entry, pending, skip, decide }, edits, onEdit }) {
    const { t } = useWords();
    const { kind, imageUrl, holder, isNeedless, replacedIn } = entry;
    // Nobody approves a picture that they have not seen.
    const [isSeen, setSeen] = useState(!imageUrl);
    const changes =
        'title' in edits ? { ...edits, title: titleFor({ ...entry, ...edits }) } : edits;
    const name = SHELF[ITEM_TYPE_OF_KIND[kind]].titleOf({ ...entry, ...changes });
    const isPictureOnly = kind === 'screenshot';

    function describeHolder() {
        if (isNeedless) return t(isPictureOnly ? 'errors.alreadyPictured' : 'queue.held', holder);
        if (replacedIn) return t('queue.wasReplaced', { title: replacedIn });
        if (!holder || holder.state === 'published') return undefined;
        return t(isPictureOnly ? 'queue.hidden' : `queue.replaces.${holder.state}`, holder);
    }
    const warning = describeHolder();

    const footer = (
        <Row even={100}>
            {skip && (
                <ActionButton
                    kind="secondary"
                    title={t('queue.skip')}
                    disabled={Boolean(pending)}
                    onPress={skip}
                />
            )}
            <ActionButton
                icon="checkmark"
                title={t('queue.approve')}
                busy={pending?.action === 'approve'}
                disabled={Boolean(pending) || isNeedless || !isSeen || !name.trim()}
                onPress={() => decide('approve', { ...changes, replaces: holder?.id })}
            />
        </Row>
    );

    return (
        <ScreenFrame footer={footer}>
            {imageUrl && (
                <WaitingPicture path={imageUrl} label={name} onShown={() => setSeen(true)} />
            )}
            {warning && <Notice tone="amber" text={warning} />}
            <ReviewSummary name={name} form={{ ...entry, ...edits }} change={onEdit} />
            {kind === 'army' && <SentArmy army={entry} />}
            <Labelled label={t('queue.declineFor')}>
                <Row even={130}>
                    {REASONS_OF_KIND[kind].map((reason) => (
                        <ActionButton
                            key={reason}
                            compact
                            kind="danger"
                            title={t(`queue.reasons.${reason}`)}
                            label={`${t('queue.decline')}: ${t(`queue.reasons.${reason}`)}`}
                            busy={pending?.body.reason === reason}
                            disabled={Boolean(pending)}
                            onPress={() => decide('decline', { reason })}
                        />
                    ))}
                </Row>
            </Labelled>
        </ScreenFrame>
    );
}
