// One value of a table row: a number, a name, a choice, a switch or another row.
import { useWords } from '../../hooks/useWords';
import SelectField from '../ui/SelectField';
import TextField from '../ui/TextField';
import ToggleRow from '../ui/ToggleRow';
import ReferenceField from './ReferenceField';
import { choiceTitle, errorAt, holdsSeconds } from './labels';

export default function ValueField({ field, label, path, value, error, onChange }) {
    const words = useWords();
    const shared = { label, error: errorAt(error, path, label) };

    if (field.type === 'flag')
        return <ToggleRow label={label} value={Boolean(value)} onChange={onChange} />;

    const picking = { ...shared, value: value ?? null, onChange };
    if (field.type === 'reference') return <ReferenceField field={field} {...picking} />;
    if (field.type === 'choice') {
        const options = field.values.map((option) => ({
            value: option,
            title: choiceTitle(path.at(-1), option, words),
        }));
        return <SelectField options={options} {...picking} />;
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
