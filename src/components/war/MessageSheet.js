// A message as it will be pasted: in short parts for the game's chat, or whole for Discord.
import { useState } from 'react';
import { View } from 'react-native';

import { CHAT_LIMIT } from '../../../core/war/messages.js';
import { copyText } from '../../actions/copying';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import ChoiceTiles from '../ui/ChoiceTiles';

const PLACES = ['chat', 'discord'];

/** `message` is `{chat, discord}`, each a list of parts. */
export default function MessageSheet({ title, message, onCopied, onClose }) {
    const { t } = useWords();
    const styles = useStyles();
    const [place, setPlace] = useState(PLACES[0]);
    const [copied, setCopied] = useState([]);
    const parts = message[place];
    const next = parts.find((part) => !copied.includes(part));

    function copy(part) {
        copyText(part);
        setCopied([...copied, part]);
        onCopied?.();
    }
    const renderPart = (part, index) => (
        <View key={part} style={styles.part}>
            <ActionButton
                compact
                kind={part === next ? 'primary' : 'secondary'}
                icon={copied.includes(part) ? 'checkmark' : 'copy'}
                title={
                    parts.length > 1
                        ? t('war.message.copyPart', { part: index + 1, parts: parts.length })
                        : t('war.message.copy')
                }
                onPress={() => copy(part)}
            />
            <AppText size="small">{part}</AppText>
        </View>
    );

    return (
        <BottomSheet tall scroll title={title} onClose={onClose}>
            <ChoiceTiles
                bare
                columns={2}
                label={t('war.message.place')}
                hint={
                    place === 'chat' &&
                    parts.length > 1 &&
                    t('war.message.limit', { limit: CHAT_LIMIT })
                }
                options={PLACES.map((value) => ({
                    value,
                    title: t(`war.message.places.${value}`),
                }))}
                value={place}
                onChange={setPlace}
            />
            {parts.map(renderPart)}
        </BottomSheet>
    );
}

const useStyles = themedStyles((theme) => ({
    part: {
        gap: GAP.small,
        padding: GAP.small,
        borderRadius: CORNER.small,
        backgroundColor: theme.ground,
    },
}));
