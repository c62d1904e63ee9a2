// Layout Detail's large picture, with its controls under it so that nothing covers the base.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';
import LayoutPicture from './LayoutPicture';
import ZoomOnDemand from './ZoomOnDemand';

function Pager({ place, count, hasMore, toPrevious, toNext }) {
    const { t, format } = useWords();
    return (
        <Row gap={0}>
            <IconAction
                icon="chevron-back"
                label={t('layouts.previous')}
                disabled={!toPrevious}
                onPress={toPrevious}
            />
            <AppText size="small" tone="soft">
                {`${format.number(place)} / ${format.number(count)}${hasMore ? '+' : ''}`}
            </AppText>
            <IconAction
                icon="chevron-forward"
                label={t('layouts.next')}
                disabled={!toNext}
                onPress={toNext}
            />
        </Row>
    );
}

/** `neighbours` is what useNeighbours gives. */
export default function DetailPicture({ layout, neighbours }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const [isZooming, setZooming] = useState(false);
    const zoom = () => setZooming(true);

    const picture = <LayoutPicture large layout={layout} style={styles.picture} />;
    const action = layout.imageUrl
        ? { icon: 'expand', title: t('layouts.enlarge'), onPress: zoom }
        : {
              title: t('submit.addScreenshot'),
              onPress: () => navigation.navigate(SCREEN.submit, { layoutId: layout.id }),
          };

    return (
        <View style={styles.stage}>
            {layout.imageUrl ? (
                // Keyed, so that a mouse's swipe does not end as a click on the next picture.
                <Tappable key={layout.id} label={t('layouts.zoom')} onPress={zoom}>
                    {picture}
                </Tappable>
            ) : (
                picture
            )}
            <Row spread gap={0}>
                {neighbours ? <Pager {...neighbours} /> : <View />}
                <ActionButton compact kind="plain" style={styles.action} {...action} />
            </Row>
            {isZooming && (
                <ZoomOnDemand label={layout.title} onClose={() => setZooming(false)}>
                    <LayoutPicture large whole layout={layout} style={styles.zoomed} />
                </ZoomOnDemand>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { gap: GAP.tiny, marginBottom: -GAP.small },
    picture: { borderRadius: CORNER.medium },
    zoomed: { backgroundColor: 'transparent' },
    action: { flexShrink: 1 },
});
