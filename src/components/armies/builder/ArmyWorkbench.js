// The builder that players and curators share: the meters and the army above, its tiles below.
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import { PARTS } from '../../../../core/armies/armyText.js';
import { GROUPS, listContents } from '../../../../core/armies/contents.js';
import { useCapacity } from '../../../hooks/useArmy';
import { useCounting, useFitting } from '../../../hooks/useArmyEditing';
import { useTables } from '../../../hooks/useTables';
import { themedStyles } from '../../../hooks/useTheme';
import { READING_COLUMN } from '../../../theme';
import ScreenFrame from '../../ui/ScreenFrame';
import ArmyOverview from './ArmyOverview';
import ArmyTray from './ArmyTray';
import CastleGroups from './CastleGroups';
import HeroesEditor from './HeroesEditor';
import PageTabs, { OVERVIEW } from './PageTabs';
import ProblemBar from './ProblemBar';
import UnitPalette from './UnitPalette';

/**
 * `onChange` takes `{army}` or `{level}`. `levels` are those of the village that it is built for, and
 * `firstFit` is the Fit that made it, if any. `children` head the overview; `footer` holds the actions.
 */
export default function ArmyWorkbench({
    name,
    army,
    level,
    levels,
    firstFit,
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
    const [castleGroup, setCastleGroup] = useState(PARTS.castle[0]);
    // Heroes that were switched off, by id, as they left.
    const [bench, setBench] = useState({});

    const contents = listContents(army, tables);
    const setArmy = (next) => onChange({ army: next });
    const fitting = useFitting({ army, hall, levels, firstFit, onChange: setArmy });

    const group = page === 'castle' ? castleGroup : page;
    const stacks = group in GROUPS ? contents[group] : null;
    const counting = useCounting({ army, group, stacks, room: capacity[group], onChange: setArmy });

    const turnTo = useCallback((next) => {
        setPage(next);
        scroller.current?.scrollTo({ y: 0, animated: false });
    }, []);
    function fitAndShow() {
        fitting.fit();
        turnTo(OVERVIEW);
    }

    const header = (
        <View style={styles.bar}>
            <View style={READING_COLUMN}>
                <PageTabs page={page} contents={contents} capacity={capacity} onChange={turnTo} />
                {stacks && <ArmyTray key={group} stacks={stacks} {...counting} />}
            </View>
        </View>
    );
    const problemAndFooter = (
        <>
            {page !== OVERVIEW && <ProblemBar army={army} hall={hall} onFit={fitAndShow} />}
            {footer}
        </>
    );

    return (
        <ScreenFrame scrollRef={scroller} header={header} footer={problemAndFooter}>
            {page === OVERVIEW && children}
            {page === OVERVIEW && (
                <ArmyOverview
                    name={name}
                    army={army}
                    contents={contents}
                    hall={hall}
                    levels={levels}
                    fitting={fitting}
                    onHall={(chosen) => onChange({ level: chosen })}
                    onStart={() => turnTo('troops')}
                />
            )}
            {page === 'heroes' && (
                <HeroesEditor
                    army={army}
                    heroes={contents.heroes}
                    hall={hall}
                    levels={levels}
                    bench={bench}
                    onBench={(hero) => setBench({ ...bench, [hero.id]: hero })}
                    onChange={setArmy}
                />
            )}
            {page === 'castle' && (
                <CastleGroups
                    group={group}
                    contents={contents}
                    capacity={capacity}
                    onChange={setCastleGroup}
                />
            )}
            {stacks && (
                <UnitPalette
                    key={group}
                    group={group}
                    stacks={stacks}
                    capacity={capacity}
                    levels={levels}
                    onStep={counting.onStep}
                />
            )}
        </ScreenFrame>
    );
}

const useStyles = themedStyles((theme) => ({
    bar: { borderBottomWidth: 1, borderColor: theme.line, backgroundColor: theme.card },
}));
