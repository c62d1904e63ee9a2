import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { usePreferences } from '../../store/preferences';
import ActionButton from '../ui/ActionButton';
import Row from '../ui/Row';
import SearchField from '../ui/SearchField';

/** The order is a preference that both shelves share. */
export default function SearchAndSort({ label, value, onChangeText }) {
    const { t } = useWords();
    const sort = usePreferences((preferences) => preferences.sort);
    const order = t(`library.sorts.${sort}`);
    return (
        <Row>
            <SearchField
                label={label}
                value={value}
                onChangeText={onChangeText}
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
        </Row>
    );
}

const styles = StyleSheet.create({
    search: { flex: 1 },
    sort: { maxWidth: '45%', alignSelf: 'stretch' },
});
