// Gives a layout a new link. It stays the same layout, so favourites and copy counts stay too.
import { useState } from 'react';

import { replaceLink } from '../../actions/curation';
import { useShelfChange } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';
import { showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import PasteField from '../ui/PasteField';

export default function ReplaceLinkSheet({ layout, onClose }) {
    const { t } = useWords();
    const [pasted, setPasted] = useState('');
    // Once told of another curator's save, a second Save goes over it.
    const [seen, setSeen] = useState(layout);
    const replacing = useShelfChange('layout', {
        mutationFn: () => replaceLink(seen, pasted),
        onError: ({ details }) => details?.newer && setSeen(details.newer),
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
