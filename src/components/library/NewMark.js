import { useState } from 'react';

import { DAY_MS } from '../../../core/time.js';
import { useWords } from '../../hooks/useWords';
import Badge from '../ui/Badge';

const NEW_FOR_MS = 7 * DAY_MS;

export default function NewMark({ item }) {
    const { t } = useWords();
    const [now] = useState(Date.now);
    const isNew = now - Date.parse(item.publishedAt) < NEW_FOR_MS;
    return isNew && <Badge tone="violet" text={t('library.new')} />;
}
