import { useState } from 'react';

import { DAY_MS } from '../../../core/time.js';
import { useWords } from '../../hooks/useWords';
import Badge from '../ui/Badge';

const NEW_FOR_MS = 7 * DAY_MS;

export default function NewMark({ item, style }) {
    const { t } = useWords();
    const [now] = useState(Date.now);
    if (now - Date.parse(item.publishedAt) >= NEW_FOR_MS) return null;
    return <Badge tone="violet" text={t('library.new')} style={style} />;
}
