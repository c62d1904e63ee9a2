// The halls of a village, or the capital's districts. Levels with nothing to find are hollow.
import { libraryLevels } from '../../../core/library/levels.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import ChipRow from '../ui/ChipRow';

export default function LevelChips({ village = 'main', countOf, ...props }) {
    const { t, terms } = useWords();
    const options = libraryLevels(village, useTables()).map((level) => ({
        value: level,
        title: village === 'capital' ? terms.district(level) : String(level),
        label: terms.level(village, level),
        count: countOf?.(level),
    }));
    return <ChipRow key={village} label={t('library.level')} options={options} {...props} />;
}
