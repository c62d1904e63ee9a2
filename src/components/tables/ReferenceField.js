import { useMemo } from 'react';

import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import SelectField from '../ui/SelectField';
import { rowOptions } from './labels';

/** Picks another row. Its table's names are worked out once, not at each keystroke in the form. */
export default function ReferenceField({ field: { table, blank }, ...props }) {
    const words = useWords();
    const rows = useTables()[table];
    const options = useMemo(
        () => [
            ...(blank ? [{ value: null, title: words.t('tables.none') }] : []),
            ...rowOptions(table, rows, words),
        ],
        [blank, table, rows, words],
    );
    return <SelectField options={options} {...props} />;
}
