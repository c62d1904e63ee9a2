// A filter's choices in one row that scrolls sideways, keeping the picked one in view.
// On a wide screen they wrap instead, since a mouse cannot swipe.
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsWide } from '../../hooks/useIsWide';
import { GAP } from '../../theme';
import ChoiceTile from './ChoiceTile';
import SwitchPill from './SwitchPill';

/** An array as `value` makes the chips switches. With nothing picked, the choice `near` is in view. */
export default function ChipRow({ label, options, value, near, onChange }) {
    const isWide = useIsWide();
    const scroller = useRef(null);
    const hasScrolled = useRef(false);
    const [width, setWidth] = useState(0);
    const [centres, setCentres] = useState({});
    const areSwitches = Array.isArray(value);
    const Chip = areSwitches ? SwitchPill : ChoiceTile;
    const picked = areSwitches ? value : [value];
    const centre = centres[picked[0]] ?? centres[near];

    useEffect(() => {
        if (!width || !centre) return;
        scroller.current?.scrollTo({
            x: Math.max(0, centre - width / 2),
            animated: hasScrolled.current,
        });
        hasScrolled.current = true;
    }, [centre, width]);

    // A screen under another measures as zero on web, which must not move the row.
    const measure = (option) => (event) => {
        const { x, width: own } = event.nativeEvent.layout;
        if (own > 0) setCentres((known) => ({ ...known, [option.value]: x + own / 2 }));
    };

    const chips = (
        <View
            role={areSwitches ? 'group' : 'radiogroup'}
            aria-label={label}
            style={[styles.chips, isWide ? styles.wrapped : styles.inset]}
        >
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    option={option}
                    isPicked={picked.includes(option.value)}
                    style={isWide && styles.snug}
                    onLayout={measure(option)}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
    if (isWide) return chips;

    return (
        <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
        >
            {chips}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // It runs to the screen's edges, past the padding of the column that it stands in.
    scroller: { flexGrow: 0, marginHorizontal: -GAP.medium },
    chips: { flexDirection: 'row', gap: GAP.small },
    inset: { paddingHorizontal: GAP.medium },
    wrapped: { flexWrap: 'wrap' },
    snug: { paddingHorizontal: GAP.small + 2 },
});
