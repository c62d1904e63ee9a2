import { useMemo } from 'react';

import { leagueLadder } from '../../../core/medals/leagues.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import SelectField from '../ui/SelectField';

export default function LeagueField(props) {
    const { t, terms } = useWords();
    const tables = useTables();
    const options = useMemo(
        () =>
            leagueLadder(tables).map(({ id, name, medals, bonusSize }) => ({
                value: id,
                title: terms.warLeague(id, name),
                detail: t('medals.leaguePays', { medals: medals[0], bonus: bonusSize }),
            })),
        [tables, t, terms],
    );
    return <SelectField label={t('medals.league')} options={options} {...props} />;
}
