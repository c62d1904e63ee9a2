// One base of a shared set: a library layout as it is now, or a link that came in the address.
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { attempt } from '../../../core/RuleError.js';
import { OWN_BASES } from '../../../core/bases/ownBaseKind.js';
import { saveRecord } from '../../actions/records';
import { SCREEN } from '../../constants/screens';
import { useRecords } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';
import { storedRecords } from '../../store/records';
import { showFailure, showToast } from '../../store/toasts';
import CopyButton from '../library/CopyButton';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import BaseRow from './BaseRow';
import { useBaseWords } from './useBaseWords';

function KeepButton({ base }) {
    const { t } = useWords();
    const isThis = ({ gameLink }) => gameLink === base.gameLink;
    const isKept = useRecords(OWN_BASES).some(isThis);

    function keep() {
        const isNew = !storedRecords(OWN_BASES).some(isThis);
        const { error } = attempt(() => isNew && saveRecord(OWN_BASES, base));
        if (error) showFailure(error);
        else showToast(t('bases.kept'), 'green');
    }
    return (
        <IconAction
            icon={isKept ? 'bookmark' : 'bookmark-outline'}
            tone={isKept ? 'violet' : undefined}
            label={t(isKept ? 'bases.alreadyKept' : 'sets.keepNamed', base)}
            onPress={keep}
        />
    );
}

/** `layout` is what the library has for the entry's `layoutId`, and `query` the question for it. */
export default function SetEntry({ entry, layout, query }) {
    const { t, format } = useWords();
    const navigation = useNavigation();
    const wordsOf = useBaseWords();
    const leading = (
        <AppText bold center tone="violet" style={styles.number}>
            {format.number(entry.number)}
        </AppText>
    );

    if (entry.layoutId && !layout) {
        const title = t(query.error ? 'common.loadFailed' : 'library.gone');
        return query.isPending ? (
            <BaseRow
                leading={leading}
                title={t('common.loading')}
                actions={<ActivityIndicator aria-hidden />}
            />
        ) : (
            <BaseRow leading={leading} title={title} />
        );
    }

    const words = wordsOf(layout ?? entry);
    const item = layout ?? { title: words.title, gameLink: entry.gameLink };
    return (
        <BaseRow
            {...words}
            leading={leading}
            pictured={layout}
            onPress={layout && (() => navigation.push(SCREEN.layoutDetail, { id: layout.id }))}
            actions={
                <>
                    {!layout && <KeepButton base={item} />}
                    <CopyButton compact icon={null} itemType="layout" item={item} />
                </>
            }
        />
    );
}

const styles = StyleSheet.create({ number: { minWidth: 18 } });
