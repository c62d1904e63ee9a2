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
import Row from '../ui/Row';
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

    const sent = isSignedIn && (
        <ActionButton
            compact
            kind="plain"
            icon="cloud-upload-outline"
            title={t('screens.Submissions')}
            onPress={() => navigation.navigate(SCREEN.submissions)}
        />
    );

    if (bases.length === 0) {
        const line = t('bases.emptyLine');
        const empty = (
            <Placeholder icon="link" title={t('bases.empty')} line={line} action={paste} />
        );
        return <CardList items={bases} empty={empty} footer={sent || null} />;
    }
    const header = (
        <Row even={150}>
            <ActionButton compact kind="secondary" {...paste} />
            {sent}
        </Row>
    );
    return <CardList items={bases} renderCard={renderCard} header={header} />;
}
