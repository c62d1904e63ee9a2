// The preview's decisions: how to read the file's dates and categories, and whether players see the result.
import { useWords } from '../../hooks/useWords';
import ChoiceTiles from '../ui/ChoiceTiles';
import Panel from '../ui/Panel';
import ImportCategories from './ImportCategories';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];
const STATE_TITLES = { published: 'common.publish', draft: 'library.states.draft' };

export default function ImportOptions({ report, options, onChange }) {
    const { t } = useWords();
    const { categories, titlesSupplied, ambiguousDate } = report;

    return (
        <>
            {Boolean(ambiguousDate) && (
                <Panel>
                    <ChoiceTiles
                        label={t('import.dateQuestion', { cell: ambiguousDate })}
                        hint={!options.dates && t('import.dateHint')}
                        options={DATE_ORDERS.map((value) => ({
                            value,
                            title: t(`import.dateOrders.${value}`),
                        }))}
                        value={options.dates}
                        onChange={(dates) => onChange({ dates })}
                    />
                </Panel>
            )}
            <ImportCategories categories={categories} options={options} onChange={onChange} />
            <Panel>
                <ChoiceTiles
                    label={t('import.afterImport')}
                    hint={
                        titlesSupplied > 0 && t('import.titlesSupplied', { count: titlesSupplied })
                    }
                    options={Object.entries(STATE_TITLES).map(([value, key]) => ({
                        value,
                        title: t(key),
                    }))}
                    value={options.state}
                    onChange={(state) => onChange({ state })}
                />
            </Panel>
        </>
    );
}
