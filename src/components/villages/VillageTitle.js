// A header's title. With more than one village it also names the active one, and switches to another.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { chooseVillage } from '../../actions/villages';
import { SCREEN } from '../../constants/screens';
import { useTheme } from '../../hooks/useTheme';
import { useActiveVillage, useVillageName, useVillages } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';
import { GAP, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';
import VillageSheet from './VillageSheet';

/** For a screen's `headerTitle` option. */
export const villageTitle = ({ children }) => <VillageTitle title={children} />;

export default function VillageTitle({ title }) {
    const { t } = useWords();
    const { onFill } = useTheme();
    const navigation = useNavigation();
    const villages = useVillages();
    const active = useActiveVillage();
    const nameOf = useVillageName();
    const [isOpen, setOpen] = useState(false);

    // The header cannot grow with the system's text.
    const line = { tone: 'onFill', numberOfLines: 1, allowFontScaling: false };
    const heading = (
        <AppText {...line} bold role="heading" aria-level={1} style={styles.title}>
            {title}
        </AppText>
    );
    if (villages.length < 2) return heading;

    const thenClose = (action) => (value) => {
        setOpen(false);
        action(value);
    };
    return (
        <>
            <Tappable
                label={`${title} ${nameOf(active)}, ${t('villages.switch')}`}
                style={styles.switcher}
                onPress={() => setOpen(true)}
            >
                {heading}
                <Row gap={GAP.tiny} style={styles.village}>
                    <AppText {...line} size="caption" style={styles.name}>
                        {nameOf(active)}
                    </AppText>
                    <Glyph name="chevron-down" size={12} color={onFill} />
                </Row>
            </Tappable>
            {isOpen && (
                <VillageSheet
                    onPick={thenClose(chooseVillage)}
                    onManage={thenClose(() => navigation.navigate(SCREEN.villages))}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    title: { fontSize: 18, lineHeight: 22 },
    switcher: {
        minHeight: TOUCH_SIZE,
        minWidth: TOUCH_SIZE,
        maxWidth: 220,
        alignItems: 'center',
        justifyContent: 'center',
    },
    village: { maxWidth: '100%' },
    name: { flexShrink: 1 },
});
