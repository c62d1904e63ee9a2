// The frame of Layout Detail and Army Detail: loading, gone, and the bar with Copy, Share and heart.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { readItemId } from '../../../core/library/itemId.js';
import { shareItem } from '../../actions/copying';
import { removeFavourite } from '../../actions/favourites';
import { useShelfItem } from '../../hooks/useItems';
import { useWords } from '../../hooks/useWords';
import IconAction from '../ui/IconAction';
import Placeholder from '../ui/Placeholder';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import Row from '../ui/Row';
import ScreenFrame from '../ui/ScreenFrame';
import CopyButton from './CopyButton';
import HeartButton from './HeartButton';

/** `children` is a function of the item. `id` may be as mangled as an address in a chat. */
export default function ItemFrame({ itemType, id, aboveActions, children }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const { query, item, isGone, isUnknown, favourite } = useShelfItem(itemType, readItemId(id));

    // Only the answer tells a retired item from a mangled address.
    if (isGone && (item || !query.isPending)) {
        const action = favourite
            ? { title: t('common.remove'), onPress: () => removeFavourite(favourite) }
            : { title: t('common.back'), onPress: navigation.goBack };
        const why = isUnknown
            ? { icon: 'unlink', title: t('library.unknown'), line: t('library.unknownLine') }
            : { icon: 'archive', title: t('library.gone'), line: t('library.goneLine') };
        return (
            <ScreenFrame>
                <Placeholder {...why} action={action} />
            </ScreenFrame>
        );
    }
    if (!item) {
        return (
            <ScreenFrame>
                <QueryPlaceholder query={query} />
            </ScreenFrame>
        );
    }

    const share = () => shareItem(itemType, item);
    const actions = (
        <>
            {aboveActions}
            <Row>
                <HeartButton itemType={itemType} item={item} />
                <IconAction icon="share-social-outline" label={t('common.share')} onPress={share} />
                <CopyButton itemType={itemType} item={item} style={styles.copy} />
            </Row>
        </>
    );
    return <ScreenFrame footer={actions}>{children(item)}</ScreenFrame>;
}

const styles = StyleSheet.create({ copy: { flex: 1 } });
