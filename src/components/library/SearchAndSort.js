import { StyleSheet, useWindowDimensions } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { usePreferences } from '../../store/preferences';
import ActionButton from '../ui/ActionButton';
import Row from '../ui/Row';
import SearchField from '../ui/SearchField';

const LEAST_WIDTH_FOR_LABEL = 375;

/** It takes SearchField's props, and one more button `beside` them. Both shelves share the order. */
export default function SearchAndSort({ beside, ...props }) {
    const { t } = useWords();
    const sort = usePreferences((preferences) => preferences.sort);
    const isNarrow = useWindowDimensions().width < LEAST_WIDTH_FOR_LABEL;
    const order = t(`library.sorts.${sort}`);
    return (
        <Row>
            <SearchField
                {...props}
                placeholder={isNarrow ? t('common.search') : props.label}
                style={styles.search}
            />
            <ActionButton
                compact
                kind="secondary"
                icon="swap-vertical"
                title={order}
                label={t('library.sortedBy', { order })}
                style={styles.sort}
                onPress={() =>
                    usePreferences.setState({ sort: sort === 'newest' ? 'copies' : 'newest' })
                }
            />
            {beside}
        </Row>
    );
}

const styles = StyleSheet.create({
    search: { flex: 1 },
    sort: { maxWidth: '45%', alignSelf: 'stretch' },
});
