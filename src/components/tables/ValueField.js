// One value of a table row: a number, a time, a name, a choice, a switch or another row.
import { secondsOf } from '../../../core/tables/fields.js';
import { useWords } from '../../hooks/useWords';
import SelectField from '../ui/SelectField';
import TextField from '../ui/TextField';
import ToggleRow from '../ui/ToggleRow';
import ReferenceField from './ReferenceField';
import { asTypedTime, choiceTitle, errorAt } from './labels';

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

    if (field.type === 'duration') {
        const seconds = secondsOf(value);
        return (
            <TextField
                {...shared}
                exact
                hint={
                    seconds === undefined
                        ? words.t('tables.timeHint')
                        : words.t('tables.inSeconds', { count: seconds })
                }
                value={typeof value === 'number' ? asTypedTime(value) : (value ?? '')}
                onChangeText={onChange}
            />
        );
    }

    return (
        <TextField
            {...shared}
            exact
            inputMode={field.type === 'whole' ? 'numeric' : 'text'}
            value={String(value ?? '')}
            onChangeText={onChange}
        />
    );
}
