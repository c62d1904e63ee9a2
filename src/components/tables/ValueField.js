// One value of a table row: a number, a name, a choice, a switch or another row.
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import SelectField from '../ui/SelectField';
import TextField from '../ui/TextField';
import ToggleRow from '../ui/ToggleRow';
import { choiceTitle, errorAt, holdsSeconds, rowOptions } from './labels';

export default function ValueField({ field, label, path, value, error, onChange }) {
    const words = useWords();
    const tables = useTables();
    const shared = { label, error: errorAt(error, path, label) };

    if (field.type === 'flag')
        return <ToggleRow label={label} value={Boolean(value)} onChange={onChange} />;

    if (field.type === 'choice' || field.type === 'reference') {
        const options = field.values?.map((option) => ({
            value: option,
            title: choiceTitle(path.at(-1), option, words),
        })) ?? [
            ...(field.blank ? [{ value: null, title: words.t('tables.none') }] : []),
            ...rowOptions(field.table, tables[field.table], words),
        ];
        return (
            <SelectField {...shared} options={options} value={value ?? null} onChange={onChange} />
        );
    }

    const isDuration = holdsSeconds(path.at(-1)) && Number(value) > 0;
    return (
        <TextField
            {...shared}
            exact
            inputMode={field.type === 'whole' ? 'numeric' : 'text'}
            hint={isDuration && words.format.duration(Number(value))}
            value={String(value ?? '')}
            onChangeText={onChange}
        />
    );
}
