import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import { readItemId } from '../../../core/library/itemId.js';
import DetailPicture from '../../components/layouts/DetailPicture';
import LayoutFacts from '../../components/layouts/LayoutFacts';
import OpenQuestion from '../../components/layouts/OpenQuestion';
import ReportLink from '../../components/layouts/ReportLink';
import Swipeable from '../../components/layouts/Swipeable';
import ItemFrame from '../../components/library/ItemFrame';
import { useIsAskedAbout } from '../../hooks/useOpenQuestion';
import { useNeighbours } from '../../hooks/useSwipeOrder';
import { GAP } from '../../theme';

export default function LayoutDetailScreen({ navigation, route }) {
    const id = readItemId(route.params.id);
    const neighbours = useNeighbours(id);
    const isAsked = useIsAskedAbout({ id });

    // On iOS a swipe anywhere would go back, and not to the previous layout. The edge still does.
    useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

    return (
        <ItemFrame itemType="layout" id={id} aboveActions={isAsked && <OpenQuestion />}>
            {(layout) => (
                <Swipeable
                    style={styles.page}
                    onLeft={neighbours?.toNext}
                    onRight={neighbours?.toPrevious}
                >
                    <DetailPicture layout={layout} neighbours={neighbours} />
                    <LayoutFacts layout={layout} />
                    <ReportLink layout={layout} />
                </Swipeable>
            )}
        </ItemFrame>
    );
}

const styles = StyleSheet.create({ page: { gap: GAP.medium } });
