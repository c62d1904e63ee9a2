import { useState } from 'react';

import { isNewItem } from '../../../core/library/freshness.js';
import { useWords } from '../../hooks/useWords';
import Badge from '../ui/Badge';

export default function NewMark({ item }) {
    const { t } = useWords();
    const [now] = useState(Date.now);
    return isNewItem(item, now) && <Badge tone="violet" text={t('library.new')} />;
}
