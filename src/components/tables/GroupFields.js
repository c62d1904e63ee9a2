// The labelled fields of one group, two or three to a line where they are short.
import { slotsOf } from '../../../core/tables/fields.js';
import { useWords } from '../../hooks/useWords';
import Row from '../ui/Row';
import ValueField from './ValueField';

const NUMBER_WIDTH = 124;

export default function GroupFields({ field, path, value, error, onChange }) {
    const { t } = useWords();
    const change = (slot) => (inner) =>
        onChange(Object.assign(field.isTuple ? [] : {}, value, { [slot]: inner }));

    const draw = ([name, inner, slot]) => (
        <ValueField
            key={name}
            field={inner}
            label={t(
                `tables.fields.${inner.type === 'reference' && name === 'id' ? 'building' : name}`,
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
            <Row even={NUMBER_WIDTH}>{ofType('whole')}</Row>
            {ofType('flag')}
        </>
    );
}
