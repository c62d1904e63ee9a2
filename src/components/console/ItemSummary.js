// The top of a console card: what the item is, and its tick. Pressing it opens the item's editor.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EDITOR_OF } from '../../constants/console';
import { SHELF } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import { CORNER } from '../../theme';
import LayoutPicture from '../layouts/LayoutPicture';
import IconAction from '../ui/IconAction';
import ListRow from '../ui/ListRow';

export default function ItemSummary({ itemType, item, isSelected, onToggle }) {
    const { t, terms } = useWords();
    const navigation = useNavigation();
    const title = SHELF[itemType].titleOf(item);
    const isLayout = itemType === 'layout';
    const kind = isLayout
        ? t(`layouts.categories.${item.category}`)
        : t(`armies.difficulties.${item.difficulty}`);

    const tick = (
        <IconAction
            role="checkbox"
            aria-checked={isSelected}
            icon={isSelected ? 'checkbox' : 'square-outline'}
            tone={isSelected ? 'violet' : undefined}
            label={t('selection.selectNamed', { name: title })}
            onPress={() => onToggle(item.id)}
        />
    );

    return (
        <ListRow
            title={title}
            detail={`${terms.level(item.village ?? 'main', item.level)} · ${kind}`}
            leading={
                isLayout && <LayoutPicture layout={item} coverScale={0.45} style={styles.thumb} />
            }
            trailing={tick}
            onPress={() => navigation.navigate(EDITOR_OF[itemType], { id: item.id })}
        />
    );
}

const styles = StyleSheet.create({ thumb: { width: 64, borderRadius: CORNER.tiny } });
