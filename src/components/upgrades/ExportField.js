// A good export is read as it is pasted; a bad one stays in view.
import { useWords } from '../../hooks/useWords';
import PasteField from '../ui/PasteField';

const MENU_TERMS = ['settings', 'moreSettings', 'dataExport', 'copy'];

/** `paste` comes from useExportPaste. */
export default function ExportField({ paste: { take, refused }, isFresh }) {
    const { t, terms } = useWords();
    const menu = Object.fromEntries(MENU_TERMS.map((term) => [term, terms.word(term)]));
    return (
        <PasteField
            multiline={false}
            label={t(isFresh ? 'upgrades.export.fresh' : 'upgrades.export.field')}
            placeholder={t('upgrades.export.placeholder')}
            hint={t('upgrades.export.where', menu)}
            value={refused.text}
            error={refused.error}
            onChangeText={(text) => take(text)}
        />
    );
}
