// A player or a clan in a list, which opens its profile.
import { KIND_LOOK } from '../../constants/stats';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { useWords } from '../../hooks/useWords';
import ListRow from '../ui/ListRow';
import KindDisc from './KindDisc';

export default function TagRow({ kind, tag, name }) {
    const { t } = useWords();
    const open = useOpenProfile();
    return (
        <ListRow
            role="link"
            leading={<KindDisc kind={kind} size={40} />}
            title={name ?? tag}
            detail={`${t(`screens.${KIND_LOOK[kind].screen}`)} · ${tag}`}
            onPress={() => open({ kind, tag })}
        />
    );
}
