import { useState } from 'react';

import { copyText } from '../../actions/copying';
import ActionButton from '../ui/ActionButton';
import MessageSheet from './MessageSheet';

/** `compose` gives the message. With `isQuick`, one that fits the game's chat is copied in one tap. */
export default function MessageButton({ title, icon = 'chatbubbles', compose, isQuick, onCopied }) {
    const [message, setMessage] = useState(null);

    function open() {
        const composed = compose();
        if (isQuick && composed.chat.length === 1) copyText(composed.chat[0]);
        else setMessage(composed);
    }

    return (
        <>
            <ActionButton icon={icon} title={title} onPress={open} />
            {message && (
                <MessageSheet
                    title={title}
                    message={message}
                    onCopied={onCopied}
                    onClose={() => setMessage(null)}
                />
            )}
        </>
    );
}
