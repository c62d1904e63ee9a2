// Before any clan is read: the clans that the player follows, or else what a tag is good for.
import { KIND_LOOK } from '../../constants/stats';
import { useFollows } from '../../hooks/useStats';
import { useWords } from '../../hooks/useWords';
import IconDisc from '../ui/IconDisc';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import Placeholder from '../ui/Placeholder';

const { icon, tone } = KIND_LOOK.clan;

export default function ClanSuggestions({ onLookUp }) {
    const { t } = useWords();
    const clans = useFollows().data?.items.filter(({ kind }) => kind === 'clan') ?? [];

    if (clans.length === 0) {
        return (
            <Placeholder
                icon="podium"
                title={t('medals.tag.empty')}
                line={t('medals.tag.emptyLine')}
            />
        );
    }
    return (
        <Panel title={t('stats.followed')}>
            {clans.map(({ tag, name }) => (
                <ListRow
                    key={tag}
                    leading={<IconDisc icon={icon} tone={tone} size={40} />}
                    title={name ?? tag}
                    detail={tag}
                    onPress={() => onLookUp(tag)}
                />
            ))}
        </Panel>
    );
}
