// The builder's pages. Each part's tab is also its meter, so all of them are always in view.
import { memo } from 'react';
import { ScrollView } from 'react-native';

import { measureContents } from '../../../../core/armies/contents.js';
import { PART_LOOK } from '../../../constants/armies';
import { useMeterLook } from '../../../hooks/useArmyMeter';
import { themedStyles } from '../../../hooks/useTheme';
import { useWords } from '../../../hooks/useWords';
import { CORNER, GAP, TOUCH_SIZE } from '../../../theme';
import AppText from '../../ui/AppText';
import Glyph from '../../ui/Glyph';
import Meter from '../../ui/Meter';
import Tappable from '../../ui/Tappable';

export const OVERVIEW = 'overview';

/** The castle's tab shows its troops, unless another of its meters is over. */
const METERS_OF = {
    troops: ['troops'],
    spells: ['spells'],
    sieges: ['sieges'],
    heroes: ['heroSlots'],
    castle: ['castleTroops', 'castleSpells', 'castleSieges'],
};

const Tab = memo(function Tab({ page, label, figures, icon, tone, share, isPicked, onPick }) {
    const styles = useStyles();
    return (
        <Tappable
            role="tab"
            label={label}
            aria-selected={isPicked}
            style={[styles.tab, isPicked && styles.picked]}
            onPress={() => onPick(page)}
        >
            <Glyph name={icon} size={18} tone={tone} />
            <AppText size="caption" bold tone={tone}>
                {figures}
            </AppText>
            {page !== OVERVIEW && <Meter share={share} tone={tone} height={3} style={styles.bar} />}
        </Tappable>
    );
});

export default function PageTabs({ page, contents, capacity, onChange }) {
    const { t } = useWords();
    const styles = useStyles();
    const lookOf = useMeterLook();
    const measured = measureContents(contents, capacity.hall);

    const tabs = [{ page: OVERVIEW, figures: t('armyBuilder.overview'), icon: 'list' }];
    for (const [part, names] of Object.entries(METERS_OF)) {
        const meters = names.map((name) => ({ name, room: capacity[name], ...measured[name] }));
        const meter = meters.find(({ used, room }) => used > room) ?? meters[0];
        // Low halls have no room for spells or sieges, though a link may still bring some.
        if (part === page || meter.room > 0 || meter.used > 0) {
            tabs.push({ ...lookOf(meter), page: part, icon: PART_LOOK[part].icon });
        }
    }

    return (
        <ScrollView
            horizontal
            role="tablist"
            aria-label={t('armyBuilder.part')}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.tabs}
        >
            {tabs.map((tab) => (
                <Tab key={tab.page} {...tab} isPicked={tab.page === page} onPick={onChange} />
            ))}
        </ScrollView>
    );
}

const useStyles = themedStyles((theme) => ({
    scroller: { flexGrow: 0 },
    tabs: { flexGrow: 1, padding: GAP.tiny },
    tab: {
        flexGrow: 1,
        minWidth: TOUCH_SIZE,
        alignItems: 'center',
        gap: 1,
        padding: 3,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: CORNER.small,
    },
    picked: { borderColor: theme.tones.violet.ink },
    bar: { alignSelf: 'stretch' },
}));
