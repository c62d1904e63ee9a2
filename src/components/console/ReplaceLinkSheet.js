// Gives a layout a new link. It stays the same layout, so favourites and copy counts stay too.
import { useState } from 'react';

import { RuleError } from '../../../core/RuleError.js';
import { readLayoutLink } from '../../../core/links/layoutLink.js';
import { libraryCalls } from '../../api/library';
import { useShelfChange } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';
import { showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import PasteField from '../ui/PasteField';

export default function ReplaceLinkSheet({ layout, onClose }) {
    const { t } = useWords();
    const [pasted, setPasted] = useState('');
    const replacing = useShelfChange('layout', {
        async mutationFn() {
            const gameLink = readLayoutLink(pasted).url;
            if (gameLink === layout.gameLink) throw new RuleError('layoutLinkUnchanged');
            const { id, village, level, version } = layout;
            return libraryCalls.change('layout', id, { gameLink, village, level, version });
        },
        onSuccess() {
            showToast(t('attention.replaced'), 'green');
            onClose();
        },
    });

    return (
        <BottomSheet scroll title={layout.title} onClose={onClose}>
            <PasteField
                label={t('attention.newLink')}
                hint={t('attention.replaceHint')}
                error={replacing.error}
                value={pasted}
                onChangeText={(text) => {
                    setPasted(text);
                    replacing.reset();
                }}
            />
            <ActionButton
                title={t('common.save')}
                busy={replacing.isPending}
                onPress={replacing.mutate}
            />
        </BottomSheet>
    );
}
