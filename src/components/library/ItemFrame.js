// The frame of Layout Detail and Army Detail: loading, gone, and the bar with Copy, Share and heart.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { shareAddress } from '../../actions/copying';
import { removeFavourite } from '../../actions/favourites';
import { serverAddress } from '../../api/callServer';
import { SHELF } from '../../constants/library';
import { useShelfItem } from '../../hooks/useLibrary';
import { useWords } from '../../hooks/useWords';
import IconAction from '../ui/IconAction';
import Placeholder from '../ui/Placeholder';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import Row from '../ui/Row';
import ScreenFrame from '../ui/ScreenFrame';
import CopyButton from './CopyButton';
import HeartButton from './HeartButton';

/** `children` is a function of the item. */
export default function ItemFrame({ itemType, id, children }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const { query, item, isGone, favourite } = useShelfItem(itemType, id);

    if (isGone) {
        const action = favourite
            ? { title: t('common.remove'), onPress: () => removeFavourite(favourite) }
            : { title: t('common.back'), onPress: navigation.goBack };
        return (
            <ScreenFrame>
                <Placeholder
                    icon="archive"
                    title={t('library.gone')}
                    line={t('library.goneLine')}
                    action={action}
                />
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

    const { path, titleOf } = SHELF[itemType];
    const share = () => shareAddress(titleOf(item), serverAddress(`/app${path}/${id}`));
    const actions = (
        <Row>
            <HeartButton itemType={itemType} item={item} />
            <IconAction icon="share-social-outline" label={t('common.share')} onPress={share} />
            <CopyButton itemType={itemType} item={item} style={styles.copy} />
        </Row>
    );
    return <ScreenFrame footer={actions}>{children(item)}</ScreenFrame>;
}

const styles = StyleSheet.create({ copy: { flex: 1 } });
