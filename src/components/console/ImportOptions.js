// The preview's decisions: how the file's categories become ours, and whether players see the result.
import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import ChoiceTiles from '../ui/ChoiceTiles';
import FactRow from '../ui/FactRow';
import Panel from '../ui/Panel';
import CategoryTiles from './CategoryTiles';

// A column of free text would otherwise give a line for every row.
const MAPPINGS_SHOWN = 20;
const STATE_TITLES = { published: 'common.publish', draft: 'library.states.draft' };

export default function ImportOptions({ report, options, onChange }) {
    const { t, format } = useWords();
    const { categories, titlesSupplied } = report;
    const unshown = categories.length - MAPPINGS_SHOWN;

    return (
        <>
            <Panel title={t('import.categories')}>
                {categories.slice(0, MAPPINGS_SHOWN).map(({ name, category, isChosen, count }) => (
                    <FactRow
                        key={name}
                        label={`${name || t('import.noCategory')} (${format.number(count)})`}
                        value={t(`layouts.categories.${isChosen ? options.category : category}`)}
                        tone={isChosen ? 'violet' : undefined}
                    />
                ))}
                {unshown > 0 && (
                    <AppText size="small" tone="soft">
                        {t('import.moreCategories', { count: unshown })}
                    </AppText>
                )}
                {categories.some(({ isChosen }) => isChosen) && (
                    <CategoryTiles
                        label={t('import.otherCategory')}
                        value={options.category}
                        onChange={(category) => onChange({ category })}
                    />
                )}
            </Panel>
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
