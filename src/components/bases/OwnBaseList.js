// My bases, the section of the saved screen. `matches(place)` is that screen's filter by hall.
import { useNavigation } from '@react-navigation/native';

import { OWN_BASES } from '../../../core/bases/ownBaseKind.js';
import { placeOfBase } from '../../../core/bases/placeOfBase.js';
import { SCREEN } from '../../constants/screens';
import { useFreshRecords } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import CopyButton from '../library/CopyButton';
import RecordMark from '../records/RecordMark';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import CardList from '../ui/CardList';
import Placeholder from '../ui/Placeholder';
import BaseRow from './BaseRow';
import { useBaseWords } from './useBaseWords';

export default function OwnBaseList({ matches }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const wordsOf = useBaseWords();
    const isSignedIn = Boolean(useProfile());
    const bases = useFreshRecords(OWN_BASES).filter((base) => matches(placeOfBase(base)));

    const paste = {
        icon: 'clipboard-outline',
        title: t('screens.AddBase'),
        onPress: () => navigation.navigate(SCREEN.addBase),
    };

    function renderCard(base) {
        const words = wordsOf(base);
        const item = { title: words.title, gameLink: base.gameLink };
        return (
            <BaseRow
                {...words}
                actions={<CopyButton compact icon={null} itemType="layout" item={item} />}
                onPress={() => navigation.navigate(SCREEN.ownBase, { id: base.id })}
            >
                {Boolean(base.note) && (
                    <AppText size="small" numberOfLines={2}>
                        {base.note}
                    </AppText>
                )}
                <RecordMark record={base} />
            </BaseRow>
        );
    }

    return (
        <CardList
            items={bases}
            renderCard={renderCard}
            header={bases.length > 0 ? <ActionButton compact kind="secondary" {...paste} /> : null}
            empty={
                <Placeholder
                    icon="link"
                    title={t('bases.empty')}
                    line={t('bases.emptyLine')}
                    action={paste}
                />
            }
            footer={
                isSignedIn ? (
                    <ActionButton
                        kind="plain"
                        size="small"
                        icon="cloud-upload-outline"
                        title={t('screens.Submissions')}
                        onPress={() => navigation.navigate(SCREEN.submissions)}
                    />
                ) : null
            }
        />
    );
}
