// On a player's profile: makes that player one of the villages, and then keeps the village up to date.
import { useEffect } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { claimPlayer, refreshVillage } from '../../actions/villages';
import { useVillages } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';
import { showFailure, showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';

export default function ThisIsMe({ player }) {
    const { t } = useWords();
    const villageId = useVillages().find(({ tag }) => tag === player.tag)?.id;

    useEffect(() => {
        if (villageId) refreshVillage(villageId, player);
    }, [villageId, player]);

    function claim() {
        const { error } = attempt(() => claimPlayer(player));
        if (error) showFailure(error);
        else showToast(t('villages.claimed', { name: player.name }), 'green');
    }

    if (villageId) return <Notice tone="violet" icon="home" text={t('villages.isYours')} />;
    return (
        <ActionButton
            kind="secondary"
            icon="home-outline"
            title={t('villages.isMe')}
            onPress={claim}
        />
    );
}
