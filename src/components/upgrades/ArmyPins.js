// One tap pins the units of an army: the player's own, a favourite, or a pasted link.
import { useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { readArmyLink } from '../../../core/links/armyLink.js';
import { OWN_ARMIES } from '../../../core/records/ownArmyKind.js';
import { itemsOfArmy } from '../../../core/upgrades/pins.js';
import { useRecords } from '../../hooks/useRecords';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { useFavourites } from '../../store/favourites';
import Glyph from '../ui/Glyph';
import Labelled from '../ui/Labelled';
import ListRow from '../ui/ListRow';
import PasteField from '../ui/PasteField';

export default function ArmyPins({ onPin }) {
    const { t, terms } = useWords();
    const tables = useTables();
    const [refused, setRefused] = useState({ text: '' });
    const favourites = useFavourites(({ entries }) => entries)
        .filter(({ itemType, item, isGone }) => itemType === 'army' && item && !isGone)
        .map(({ item }) => item);
    const armies = [...useRecords(OWN_ARMIES), ...favourites];

    function pinLink(text) {
        const { error } = text ? attempt(() => onPin(itemsOfArmy(readArmyLink(text), tables))) : {};
        setRefused(error ? { text, error } : { text: '' });
    }

    const renderArmy = ({ id, name, level, gameLink }) => (
        <ListRow
            key={id}
            label={t('upgrades.pins.pinNamed', { name })}
            leading={<Glyph name="pin-outline" size={22} tone="violet" />}
            title={name}
            detail={terms.level('main', level)}
            trailing={null}
            onPress={() => pinLink(gameLink)}
        />
    );

    return (
        <>
            {armies.length > 0 && (
                <Labelled label={t('upgrades.pins.army')}>{armies.map(renderArmy)}</Labelled>
            )}
            <PasteField
                multiline={false}
                label={t('upgrades.pins.armyLink')}
                placeholder={t('upgrades.export.placeholder')}
                value={refused.text}
                error={refused.error}
                onChangeText={pinLink}
            />
        </>
    );
}
