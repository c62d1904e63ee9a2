import { useEffect, useState } from 'react';

import { TABLE_NAMES } from '../../../core/tables/index.js';
import { matchesSearch } from '../../../core/text.js';
import { syncTables } from '../../actions/tables';
import { rowOptions } from '../../components/tables/labels';
import ActionButton from '../../components/ui/ActionButton';
import Badge from '../../components/ui/Badge';
import CardList from '../../components/ui/CardList';
import ChipRow from '../../components/ui/ChipRow';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SearchField from '../../components/ui/SearchField';
import { SCREEN } from '../../constants/screens';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { useTableEdits } from '../../store/tableEdits';
import { showFailure } from '../../store/toasts';
import { GAP } from '../../theme';

const refresh = () => syncTables().catch(showFailure);

export default function TablesScreen({ navigation }) {
    const words = useWords();
    const { t } = words;
    const [table, setTable] = useState(TABLE_NAMES[0]);
    const [search, setSearch] = useState('');
    const edits = useTableEdits((stored) => stored.edits);
    useEffect(() => void refresh(), []);

    const rows = rowOptions(table, useTables()[table], words).filter(({ key, title, detail }) =>
        matchesSearch(`${title} ${detail} ${key}`, search),
    );
    const isEdited = (key) => edits.some((edit) => edit.table === table && edit.key === key);
    const open = (rowKey) => navigation.navigate(SCREEN.tableRow, { table, rowKey });

    const renderRow = ({ key, title, detail }) => (
        <Panel style={{ paddingVertical: GAP.small }}>
            <ListRow
                title={title}
                detail={detail}
                trailing={
                    isEdited(key) ? <Badge tone="violet" text={t('tables.edited')} /> : undefined
                }
                onPress={() => open(key)}
            />
        </Panel>
    );
    const filters = (
        <>
            <ChipRow
                label={t('screens.Tables')}
                options={TABLE_NAMES.map((value) => ({ value, title: t(`tables.names.${value}`) }))}
                value={table}
                onChange={setTable}
            />
            <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
        </>
    );

    return (
        <ScreenFrame
            scroll={false}
            footer={<ActionButton icon="add" title={t('tables.addRow')} onPress={() => open()} />}
        >
            <CardList
                items={rows}
                keyOf={({ key }) => key}
                initialNumToRender={15}
                header={filters}
                renderCard={renderRow}
                empty={<Placeholder icon="search" title={t('common.noMatches')} />}
                onRefresh={refresh}
            />
        </ScreenFrame>
    );
}
