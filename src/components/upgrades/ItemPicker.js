import { useTranslation } from 'react-i18next';

import { groupOf } from '../../../core/upgrades/items.js';
import PickerSheet from '../ui/PickerSheet';
import { usePlanWords } from './usePlanWords';

/** Picks one of some table rows by its official name, and gives its id. */
export default function ItemPicker({ items, ...props }) {
    const { names } = usePlanWords();
    // On Android, localeCompare makes a new collator for each pair.
    const collator = new Intl.Collator(useTranslation().i18n.language);
    const options = items
        .map((item) => ({
            value: item.id,
            title: names.item(item.id),
            detail: names.group(groupOf(item)),
        }))
        .sort((a, b) => collator.compare(a.title, b.title));
    return <PickerSheet options={options} {...props} />;
}
