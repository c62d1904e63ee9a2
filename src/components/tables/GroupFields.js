// The labelled fields of one group, two or three to a line where they are short.
import { slotsOf } from '../../../core/tables/fields.js';
import { useWords } from '../../hooks/useWords';
import Row from '../ui/Row';
import ValueField from './ValueField';
import { fieldTitle } from './labels';

// A small phone gets one to a line, which leaves room for a long label or an error.
const NUMBER_WIDTH = 150;

export default function GroupFields({ field, path, value, error, onChange }) {
    const words = useWords();
    const change = (slot) => (inner) =>
        onChange(Object.assign(field.isTuple ? [] : {}, value, { [slot]: inner }));

    const draw = ([name, inner, slot]) => (
        <ValueField
            key={name}
            field={inner}
            label={fieldTitle(
                inner.type === 'reference' && name === 'id' ? 'building' : name,
                words,
            )}
            path={[...path, name]}
            value={value?.[slot]}
            error={error}
            onChange={change(slot)}
        />
    );
    const slots = slotsOf(field);
    const ofType = (...types) => slots.filter(([, inner]) => types.includes(inner.type)).map(draw);

    return (
        <>
            {ofType('words', 'choice', 'reference')}
            <Row even={NUMBER_WIDTH}>{ofType('whole', 'duration')}</Row>
            {ofType('flag')}
        </>
    );
}
