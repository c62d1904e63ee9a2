// How many workers wait for the player, and the one Paste that updates any village.
import { getStringAsync } from 'expo-clipboard';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { VILLAGES } from '../../../core/villages/villageKind.js';
import { fileExport } from '../../actions/fileExport';
import { useVillageName } from '../../hooks/useVillages';
import { describeError } from '../../i18n/describeError';
import { showToast } from '../../store/toasts';
import OtherVersionNotice from '../records/OtherVersionNotice';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import ExportField from './ExportField';
import { useExportPaste } from './useExportPaste';
import { useScheduleWords } from './useScheduleWords';

export default function BoardHeader({ boards, workers }) {
    const { t, names } = useScheduleWords();
    const nameOf = useVillageName();
    // A browser may keep the clipboard from the app, and then the player pastes into a field.
    const [needsField, setNeedsField] = useState(false);
    const paste = useExportPaste((text, how) => {
        const village = fileExport(text, how);
        setNeedsField(false);
        showToast(t('upgrades.board.updated', { name: nameOf(village) }), 'green');
    });

    async function pasteClipboard() {
        const text = await getStringAsync().catch(() => '');
        setNeedsField(!text);
        await paste.take(text);
    }

    function renderNotices({ village, schedule, error }) {
        const trouble = error
            ? describeError(error)
            : schedule.isHallOutdated && t('upgrades.hallOutdated');
        return (
            <Fragment key={village.id}>
                {trouble && <Notice tone="amber" text={`${nameOf(village)}: ${trouble}`} />}
                <OtherVersionNotice kind={VILLAGES} record={village} />
            </Fragment>
        );
    }

    return (
        <>
            <Row>
                <AppText size="heading" role="heading" aria-level={2} style={styles.title}>
                    {names.readiness(workers.flatMap(({ waitSeconds }) => waitSeconds ?? []))}
                </AppText>
                <ActionButton
                    compact
                    kind="secondary"
                    icon="clipboard-outline"
                    title={t('common.paste')}
                    onPress={pasteClipboard}
                />
            </Row>
            {(needsField || paste.refused.error) && (
                <Panel>
                    <ExportField isFresh paste={paste} />
                </Panel>
            )}
            {boards.map(renderNotices)}
        </>
    );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
