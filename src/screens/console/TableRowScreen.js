import { useLayoutEffect } from 'react';

import { TABLE_NAMES } from '../../../core/tables/index.js';
import { ROW_SHAPES } from '../../../core/tables/rowShapes.js';
import NotFound from '../../components/app/NotFound';
import RowForm from '../../components/tables/RowForm';
import { placeOfField } from '../../components/tables/labels';
import ActionButton from '../../components/ui/ActionButton';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { useConfirm } from '../../hooks/useConfirm';
import { useRowEditor } from '../../hooks/useRowEditor';
import { useWords } from '../../hooks/useWords';

function RowEditor({ navigation, route: { params } }) {
    const words = useWords();
    const { t } = words;
    const ask = useConfirm();
    const editor = useRowEditor(params.table, params.rowKey);
    const { error } = editor;

    const title = t(`tables.names.${params.table}`);
    useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

    async function retire() {
        const question = { title: t('tables.retireTitle'), message: t('tables.retireLine') };
        if (await ask({ ...question, yes: t('common.retire') })) editor.retire();
    }

    const field = error?.details.field;
    const reload =
        error?.code === 'staleEdit'
            ? { title: t('console.loadNewer'), onPress: editor.loadNewer }
            : undefined;
    const actions = (
        <>
            {error && (
                <Notice
                    error={error}
                    text={field && `${t('tables.checkField')}\n${placeOfField(field, words)}`}
                    action={reload}
                />
            )}
            <Row even={120}>
                {editor.canRetire && (
                    <ActionButton
                        kind="danger"
                        title={t('common.retire')}
                        busy={editor.isRetiring}
                        onPress={retire}
                    />
                )}
                <ActionButton
                    title={t('common.publish')}
                    disabled={!editor.isChanged}
                    busy={editor.isPublishing}
                    onPress={editor.publish}
                />
            </Row>
        </>
    );

    return (
        <ScreenFrame footer={actions}>
            <RowForm
                fields={ROW_SHAPES[params.table].fields}
                row={editor.row}
                error={error}
                onChange={editor.change}
            />
        </ScreenFrame>
    );
}

export default function TableRowScreen(props) {
    return TABLE_NAMES.includes(props.route.params.table) ? <RowEditor {...props} /> : <NotFound />;
}
