// The builder that players and curators share: live meters above, one part of the army at a time.
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import { PARTS } from '../../../../core/armies/armyText.js';
import { checkArmy } from '../../../../core/armies/checkArmy.js';
import { listContents } from '../../../../core/armies/contents.js';
import { isInUse } from '../../../../core/armies/editArmy.js';
import { OWN_METERS } from '../../../constants/armies';
import { useCapacity } from '../../../hooks/useArmy';
import { useTables } from '../../../hooks/useTables';
import { themedStyles } from '../../../hooks/useTheme';
import { GAP, READING_COLUMN } from '../../../theme';
import Notice from '../../ui/Notice';
import ScreenFrame from '../../ui/ScreenFrame';
import MeterRow from '../MeterRow';
import ArmyOverview from './ArmyOverview';
import HeroesEditor from './HeroesEditor';
import PageChips, { OVERVIEW } from './PageChips';
import PartEditor from './PartEditor';

/** `onChange` takes `{army}` or `{level}`. `children` head the overview; `footer` holds the actions. */
export default function ArmyWorkbench({
    army,
    level,
    startsAt = OVERVIEW,
    footer,
    onChange,
    children,
}) {
    const styles = useStyles();
    const tables = useTables();
    const capacity = useCapacity(level);
    const { hall } = capacity;
    const scroller = useRef(null);
    const [page, setPage] = useState(startsAt);

    const contents = listContents(army, tables);
    const [problem] = checkArmy(army, hall, tables).problems;
    const setArmy = (next) => onChange({ army: next });

    const turnTo = useCallback((next) => {
        setPage(next);
        scroller.current?.scrollTo({ y: 0, animated: false });
    }, []);

    const header = (
        <View style={styles.bar}>
            <View style={styles.controls}>
                <PageChips
                    page={page}
                    spells={isInUse('spells', contents, capacity)}
                    sieges={isInUse('sieges', contents, capacity)}
                    onChange={turnTo}
                />
                <MeterRow
                    names={page === 'castle' ? PARTS.castle : OWN_METERS}
                    contents={contents}
                    capacity={capacity}
                />
            </View>
        </View>
    );
    const problemAndFooter = (
        <>
            {problem && page !== OVERVIEW && <Notice error={problem} />}
            {footer}
        </>
    );

    function renderPage() {
        if (page === 'heroes') {
            return (
                <HeroesEditor army={army} heroes={contents.heroes} hall={hall} onChange={setArmy} />
            );
        }
        if (page !== OVERVIEW) {
            return (
                <PartEditor
                    key={page}
                    part={page}
                    army={army}
                    contents={contents}
                    capacity={capacity}
                    onChange={setArmy}
                />
            );
        }
        return (
            <>
                {children}
                <ArmyOverview
                    army={army}
                    contents={contents}
                    hall={hall}
                    onChange={onChange}
                    onStart={() => turnTo('troops')}
                />
            </>
        );
    }

    return (
        <ScreenFrame scrollRef={scroller} header={header} footer={problemAndFooter}>
            {renderPage()}
        </ScreenFrame>
    );
}

const useStyles = themedStyles((theme) => ({
    bar: { borderBottomWidth: 1, borderColor: theme.line, backgroundColor: theme.card },
    controls: {
        ...READING_COLUMN,
        gap: GAP.small,
        paddingHorizontal: GAP.medium,
        paddingVertical: GAP.small,
    },
}));
