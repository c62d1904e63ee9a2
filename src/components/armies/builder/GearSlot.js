// A hero's slot for a piece or a pet. It opens the tiles of its `offers`, each a UnitTile's props.
import { useState } from 'react';

import { useArmyWords } from '../../../hooks/useArmy';
import { themedStyles } from '../../../hooks/useTheme';
import { useWords } from '../../../hooks/useWords';
import { CORNER, GAP, TOUCH_SIZE } from '../../../theme';
import ActionButton from '../../ui/ActionButton';
import AppText from '../../ui/AppText';
import BottomSheet from '../../ui/BottomSheet';
import Glyph from '../../ui/Glyph';
import Tappable from '../../ui/Tappable';
import UnitLabel from '../UnitLabel';
import TileGrid from './TileGrid';
import UnitTile from './UnitTile';

// As wide as a sheet is on a tablet.
const SHEET_WIDTH = 480;

export default function GearSlot({ label, unit, offers, onChange }) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    const styles = useStyles();
    const [isOpen, setOpen] = useState(false);
    const named = `${label}: ${unit ? nameOf(unit) : t('armyBuilder.none')}`;
    const own = unit && offers.find((offer) => offer.unit.id === unit.id);

    function choose(id) {
        setOpen(false);
        onChange(id);
    }
    const remove = unit && (
        <ActionButton
            compact
            kind="plain"
            title={t('common.remove')}
            onPress={() => choose(null)}
        />
    );

    return (
        <>
            <Tappable label={named} style={styles.slot} onPress={() => setOpen(true)}>
                {unit ? (
                    <UnitLabel
                        unit={unit}
                        isMuted={own?.isLocked}
                        detail={own?.isLocked && own.detail}
                        style={styles.fill}
                    />
                ) : (
                    <AppText size="small" tone="soft" style={styles.fill}>
                        {named}
                    </AppText>
                )}
                <Glyph name="chevron-down" size={18} />
            </Tappable>
            {isOpen && (
                <BottomSheet scroll title={label} footer={remove} onClose={() => setOpen(false)}>
                    <TileGrid
                        least={100}
                        within={SHEET_WIDTH}
                        names={offers.map((offer) => nameOf(offer.unit))}
                        role="radiogroup"
                        aria-label={label}
                    >
                        {offers.map((offer) => (
                            <UnitTile
                                key={offer.unit.id}
                                role="radio"
                                name={nameOf(offer.unit)}
                                aria-checked={offer === own}
                                isPicked={offer === own}
                                onPress={() => choose(offer.unit.id)}
                                {...offer}
                            />
                        ))}
                    </TileGrid>
                </BottomSheet>
            )}
        </>
    );
}

const useStyles = themedStyles((theme) => ({
    slot: {
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP.small,
        paddingHorizontal: 6,
        paddingVertical: GAP.tiny,
        borderRadius: CORNER.small,
        backgroundColor: theme.isDark ? theme.sunken : theme.ground,
    },
    fill: { flex: 1 },
}));
