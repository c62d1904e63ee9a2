// The further stars that this round's war, the clan's place and the next one up would take.
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import FactRow from '../ui/FactRow';
import Panel from '../ui/Panel';

export default function NeedsPanel({ needs: { win, hold, gain, starsLeft } }) {
    const { t } = useWords();

    function describe(stars, whenTooFew) {
        if (stars === null) return { value: whenTooFew };
        if (stars === 0) return { value: t('week.needs.enough'), tone: 'green' };
        return { value: t('week.needs.more', { count: stars }), tone: 'amber' };
    }
    function renderNeed(title, { asThingsStand, toBeSure }) {
        const isSettled = asThingsStand === null || toBeSure === 0;
        const verdict = toBeSure === 0 ? 'week.needs.safe' : 'week.needs.outOfReach';
        return (
            <View role="group" aria-label={title} style={styles.need}>
                <AppText size="small" bold>
                    {title}
                </AppText>
                {isSettled ? (
                    <AppText size="small" tone={toBeSure === 0 ? 'green' : 'soft'}>
                        {t(verdict)}
                    </AppText>
                ) : (
                    <>
                        <FactRow
                            label={t('week.needs.asThingsStand')}
                            {...describe(asThingsStand)}
                        />
                        <FactRow
                            label={t('week.needs.toBeSure')}
                            {...describe(toBeSure, t('week.needs.depends'))}
                        />
                    </>
                )}
            </View>
        );
    }

    return (
        <Panel title={t('week.needs.title')}>
            {renderNeed(t('week.needs.win'), win)}
            {hold && renderNeed(t('week.needs.hold', { position: hold.position }), hold)}
            {gain && renderNeed(t('week.needs.gain', { position: gain.position }), gain)}
            <AppText size="caption" tone="soft">
                {t('week.needs.hint', { stars: starsLeft })}
            </AppText>
        </Panel>
    );
}

const styles = StyleSheet.create({ need: { gap: 2 } });
