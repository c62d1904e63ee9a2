// The top of a console card: what the item is. Pressing it opens the item's editor.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EDITOR_OF } from '../../constants/console';
import { SHELF } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import { CORNER } from '../../theme';
import LayoutPicture from '../layouts/LayoutPicture';
import ListRow from '../ui/ListRow';

export default function ItemSummary({ itemType, item, trailing }) {
    const { t, terms } = useWords();
    const navigation = useNavigation();
    const title = SHELF[itemType].titleOf(item);
    const isLayout = itemType === 'layout';
    const kind = isLayout
        ? t(`layouts.categories.${item.category}`)
        : t(`armies.difficulties.${item.difficulty}`);

    return (
        <ListRow
            title={title}
            detail={`${terms.level(item.village ?? 'main', item.level)} · ${kind}`}
            leading={
                isLayout && <LayoutPicture layout={item} coverScale={0.45} style={styles.thumb} />
            }
            trailing={trailing}
            onPress={() => navigation.navigate(EDITOR_OF[itemType], { id: item.id })}
        />
    );
}

const styles = StyleSheet.create({ thumb: { width: 64, borderRadius: CORNER.tiny } });
