// The week's four views of one clan. Outside a league, the last two are of the last season read.
import { useState } from 'react';

import { isWarOn } from '../../../core/war/rules.js';
import { useWords } from '../../hooks/useWords';
import ChipRow from '../ui/ChipRow';
import LineUpsPanel from '../war/LineUpsPanel';
import NeedsPanel from '../war/NeedsPanel';
import WarPanel from '../war/WarPanel';
import SeasonBonuses from './SeasonBonuses';
import SeasonLineUps from './SeasonLineUps';
import SeasonStandings from './SeasonStandings';

function Today({ reading }) {
    const { clan, war, season } = reading;
    return (
        <>
            <WarPanel clan={{ ...reading, tag: clan.tag }} />
            {season?.needs && war?.round === season.round && <NeedsPanel needs={season.needs} />}
            {war?.clan.members.length > 0 && <LineUpsPanel war={war} />}
        </>
    );
}

const VIEWS = {
    today: Today,
    tomorrow: SeasonLineUps,
    bonuses: SeasonBonuses,
    standings: SeasonStandings,
};

export default function WeekViews({ reading, onCopySeason }) {
    const { t } = useWords();
    const season = reading.season ?? reading.lastSeason;
    const [picked, setPicked] = useState(() =>
        season && !isWarOn(reading.war, new Date()) ? 'standings' : 'today',
    );
    const offered = [
        'today',
        'tomorrow',
        season?.position && 'bonuses',
        season && 'standings',
    ].filter(Boolean);
    const view = offered.includes(picked) ? picked : 'today';
    const Shown = VIEWS[view];

    return (
        <>
            <ChipRow
                label={t('week.view')}
                options={offered.map((value) => ({ value, title: t(`week.views.${value}`) }))}
                value={view}
                onChange={setPicked}
            />
            <Shown reading={reading} season={season} onCopySeason={onCopySeason} />
        </>
    );
}
