import { groupOf } from '../../../core/upgrades/items.js';
import PickerSheet from '../ui/PickerSheet';
import { useScheduleWords } from './useScheduleWords';

/** Picks one of some table rows by its official name, and gives its id. */
export default function ItemPicker({ items, ...props }) {
    const { names } = useScheduleWords();
    const options = items.map((item) => ({
        value: item.id,
        title: names.item(item.id),
        detail: names.group(groupOf(item)),
    }));
    return <PickerSheet options={names.byTitle(options)} {...props} />;
}
