// For kinds that are merged: two devices set the same thing differently, and the player chooses.
import { Fragment } from 'react';

import { deleteRecord, swapVersions } from '../../actions/records';
import { useOtherVersion } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';

/** `bare` is for a place that is in a Panel already. */
export default function OtherVersionNotice({ kind, record, bare }) {
    const { t } = useWords();
    const other = useOtherVersion(kind, record?.id);
    if (!other) return null;

    const Frame = bare ? Fragment : Panel;
    return (
        <Frame>
            <Notice tone="amber" icon="git-branch" text={t('records.clash')} />
            <ActionButton
                kind="secondary"
                title={t('records.showOther')}
                onPress={() => swapVersions(kind, other)}
            />
            <ActionButton
                kind="plain"
                title={t('records.keepThis')}
                onPress={() => deleteRecord(kind, other.id)}
            />
        </Frame>
    );
}
