// A player or a clan in a list, which opens its profile.
import { KIND_LOOK } from '../../constants/stats';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { useWords } from '../../hooks/useWords';
import IconDisc from '../ui/IconDisc';
import ListRow from '../ui/ListRow';

export default function TagRow({ kind, tag, name }) {
    const { t } = useWords();
    const open = useOpenProfile();
    const { screen, icon, tone } = KIND_LOOK[kind];
    return (
        <ListRow
            role="link"
            leading={<IconDisc icon={icon} tone={tone} size={40} />}
            title={name ?? tag}
            detail={`${t(`screens.${screen}`)} · ${tag}`}
            onPress={() => open({ kind, tag })}
        />
    );
}
