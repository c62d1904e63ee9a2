// A favourite whose item was retired.
import { StyleSheet } from 'react-native';

import { removeFavourite } from '../../actions/favourites';
import { SHELF } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Panel from '../ui/Panel';

export default function GoneCard({ favourite }) {
    const { t } = useWords();
    const { itemType, item } = favourite;
    return (
        <Panel style={styles.card}>
            <Glyph name="archive-outline" size={28} style={styles.icon} />
            <AppText bold center>
                {t('library.gone')}
            </AppText>
            {item && (
                <AppText size="small" tone="soft" center>
                    {SHELF[itemType].titleOf(item)}
                </AppText>
            )}
            <ActionButton
                compact
                kind="danger"
                title={t('common.remove')}
                onPress={() => removeFavourite(favourite)}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'center' },
    icon: { alignSelf: 'center' },
});
