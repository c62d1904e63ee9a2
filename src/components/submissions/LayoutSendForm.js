import { RuleError, attempt } from '../../../core/RuleError.js';
import { titleFor } from '../../../core/bases/titleFor.js';
import { placeLayout } from '../../../core/library/placeLayout.js';
import { TITLE_LIMIT } from '../../../core/library/vocabulary.js';
import { SENDABLE_CATEGORIES } from '../../../core/submissions/vocabulary.js';
import { CATEGORY_LOOK } from '../../constants/library';
import { useSending } from '../../hooks/useSending';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import LinkFacts from '../console/LinkFacts';
import ChoiceTiles from '../ui/ChoiceTiles';
import Panel from '../ui/Panel';
import PasteField from '../ui/PasteField';
import TextField from '../ui/TextField';
import ScreenshotPicker, { fileOfScreenshot } from './ScreenshotPicker';
import SendFrame from './SendFrame';

/** An own `base` gives the form its link and title, and never its note. */
export default function LayoutSendForm({ base }) {
    const { t } = useWords();
    const tables = useTables();
    const placeOf = ({ gameLink }) => attempt(() => placeLayout({ gameLink }, tables));

    function toFields(form) {
        const { value: place, error } = placeOf(form);
        if (error) throw new RuleError(error.code, { ...error.details, field: 'gameLink' });
        const file = fileOfScreenshot(form);
        if (!form.category) throw new RuleError('categoryMissing', { field: 'category' });
        return { file, title: titleFor(form), gameLink: place.gameLink, category: form.category };
    }
    const start = { gameLink: base?.gameLink ?? '', title: base?.title ?? '' };
    const sending = useSending('layout', start, toFields);
    const { form, change, errorOf } = sending;
    const link = form.gameLink.trim() ? placeOf(form) : {};

    return (
        <SendFrame
            itemType="layout"
            sending={sending}
            fields={['gameLink', 'screenshot', 'category']}
        >
            <Panel>
                {(!base || placeOf(base).error) && (
                    <PasteField
                        label={t('bases.layoutLink')}
                        error={link.error ?? errorOf('gameLink')}
                        value={form.gameLink}
                        onChangeText={(gameLink) => change({ gameLink })}
                    />
                )}
                {link.value && <LinkFacts place={link.value} />}
                <ScreenshotPicker sending={sending} />
                <ChoiceTiles
                    label={t('layouts.category')}
                    options={SENDABLE_CATEGORIES.map((value) => ({
                        value,
                        title: t(`layouts.categories.${value}`),
                        ...CATEGORY_LOOK[value],
                    }))}
                    error={errorOf('category')}
                    value={form.category}
                    onChange={(category) => change({ category })}
                />
                <TextField
                    label={t('bases.title')}
                    placeholder={link.value && titleFor(link.value)}
                    maxLength={TITLE_LIMIT}
                    value={form.title}
                    onChangeText={(title) => change({ title })}
                />
            </Panel>
        </SendFrame>
    );
}
