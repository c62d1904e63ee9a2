// What was sent, in words, with the ways to check it and to change it.
import { useState } from 'react';

import { CATEGORY_LOOK } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import { openInGame } from '../../lib/links';
import { showFailure } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import ReviewEdits from './ReviewEdits';
import SubmissionMarks from './SubmissionMarks';

export default function ReviewSummary({ name, form, change }) {
    const { t, format } = useWords();
    const [isEditing, setEditing] = useState(false);
    const { kind, difficulty, creditName, sentAt, notes } = form;
    const category = form.category ?? form.purpose;
    const credit =
        creditName && form.keepsCredit !== false
            ? t('sent.creditedTo', { name: creditName })
            : t('queue.noCredit');

    return (
        <Panel title={name}>
            <SubmissionMarks submission={form}>
                <Badge text={t(`layouts.categories.${category}`)} {...CATEGORY_LOOK[category]} />
                {difficulty && <Badge text={t(`armies.difficulties.${difficulty}`)} />}
            </SubmissionMarks>
            {Boolean(notes) && !isEditing && <AppText size="small">{notes}</AppText>}
            <AppText size="caption" tone="soft">
                {`${format.date(sentAt)} · ${credit}`}
            </AppText>
            <Row even={110}>
                <ActionButton
                    compact
                    kind="secondary"
                    icon="open-outline"
                    title={t('queue.open')}
                    onPress={() => openInGame(form.gameLink).catch(showFailure)}
                />
                {!isEditing && (kind !== 'screenshot' || creditName) && (
                    <ActionButton
                        compact
                        kind="secondary"
                        icon="create-outline"
                        title={t('queue.edit')}
                        onPress={() => setEditing(true)}
                    />
                )}
            </Row>
            {isEditing && <ReviewEdits name={name} form={form} change={change} />}
        </Panel>
    );
}
