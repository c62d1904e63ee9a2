// The builder's pages. Memoised, so that a stepper tap does not redraw them.
import { memo } from 'react';

import { PARTS } from '../../../../core/armies/armyText.js';
import { PART_LOOK } from '../../../constants/armies';
import { useArmyWords } from '../../../hooks/useArmy';
import { useWords } from '../../../hooks/useWords';
import ChipRow from '../../ui/ChipRow';

export const OVERVIEW = 'overview';

/** Low halls have no `spells` or `sieges`; false leaves that page out. */
export default memo(function PageChips({ page, onChange, ...hasPage }) {
    const { t } = useWords();
    const { titles } = useArmyWords();
    const parts = Object.keys(PARTS)
        .filter((part) => part === page || hasPage[part] !== false)
        .map((part) => ({ value: part, title: titles[part], ...PART_LOOK[part] }));
    return (
        <ChipRow
            label={t('armyBuilder.part')}
            options={[{ value: OVERVIEW, title: t('armyBuilder.overview') }, ...parts]}
            value={page}
            onChange={onChange}
        />
    );
});
