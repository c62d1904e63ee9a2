import { useMemo } from 'react';

import { possibleSavings } from '../../../core/upgrades/inputs.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';

export default function Savings({ inputs, plan }) {
    const { t, terms, format } = useWords();
    const tables = useTables();
    const { builder, goldPass, percent } = useMemo(
        () => possibleSavings(inputs, plan, tables),
        [inputs, plan, tables],
    );

    const saving = (key, seconds) =>
        seconds > 0 ? t(key, { time: format.duration(seconds) }) : t('upgrades.savings.none');

    return (
        <Panel title={t('upgrades.savings.title')}>
            <ListRow
                icon="person-add"
                tone="violet"
                title={t('upgrades.savings.builder')}
                detail={saving('upgrades.savings.builderSaves', builder)}
            />
            {goldPass !== null && (
                <ListRow
                    icon="ticket"
                    tone="amber"
                    title={t('upgrades.savings.goldPass', {
                        name: terms.word('goldPass'),
                        percent,
                    })}
                    detail={saving('upgrades.savings.goldPassSaves', goldPass)}
                />
            )}
        </Panel>
    );
}
