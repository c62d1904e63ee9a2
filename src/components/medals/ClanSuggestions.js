// The clans of the player's villages and those that they follow, or else what a tag is good for.
import { KIND_LOOK } from '../../constants/stats';
import { useFollows } from '../../hooks/useStats';
import { useVillageName, useVillages } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';
import IconDisc from '../ui/IconDisc';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import Placeholder from '../ui/Placeholder';

const { icon, tone } = KIND_LOOK.clan;

export default function ClanSuggestions({ isExplained, onLookUp }) {
    const { t } = useWords();
    const nameVillage = useVillageName();
    const followed = useFollows().data?.items.filter(({ kind }) => kind === 'clan') ?? [];
    const homes = useVillages()
        .filter(({ clanTag }) => clanTag)
        .map((village) => ({
            tag: village.clanTag,
            name: t('week.clanOf', { village: nameVillage(village) }),
        }));
    const clans = [...new Map([...homes, ...followed].map((clan) => [clan.tag, clan])).values()];

    if (clans.length === 0) {
        return (
            isExplained && (
                <Placeholder
                    icon="podium"
                    title={t('medals.tag.empty')}
                    line={t('medals.tag.emptyLine')}
                />
            )
        );
    }
    return (
        <Panel title={t('week.yourClans')}>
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
