// The players' builder, with a curator's fields at the head of its overview.
import { useState } from 'react';

import { RuleError } from '../../../core/RuleError.js';
import { emptyArmy } from '../../../core/armies/armyShape.js';
import { lowestHall } from '../../../core/armies/checkArmy.js';
import { readPastedArmy } from '../../../core/armies/pastedArmy.js';
import { VIDEO_ADDRESS_LIMIT, readVideoAddress } from '../../../core/armies/videoAddress.js';
import { DEFAULT_PURPOSE, DIFFICULTIES } from '../../../core/armies/vocabulary.js';
import { libraryLevels } from '../../../core/library/levels.js';
import { readArmyLink, writeArmyLink } from '../../../core/links/armyLink.js';
import ArmyWorkbench from '../../components/armies/builder/ArmyWorkbench';
import EditorActions from '../../components/console/EditorActions';
import ArmyWordsFields from '../../components/submissions/ArmyWordsFields';
import Notice from '../../components/ui/Notice';
import Panel from '../../components/ui/Panel';
import PasteField from '../../components/ui/PasteField';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import TextField from '../../components/ui/TextField';
import { useArmyHall } from '../../hooks/useArmy';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';

const formOf = (item, hall) => ({
    name: item?.name ?? '',
    level: item?.level ?? hall,
    difficulty: item?.difficulty ?? DIFFICULTIES[0],
    purpose: item?.purpose ?? DEFAULT_PURPOSE,
    notes: item?.notes ?? '',
    videoUrl: item?.videoUrl ?? '',
    army: item ? readArmyLink(item.gameLink) : emptyArmy(),
});

function toFields({ army, ...fields }) {
    if (!fields.name.trim()) throw new RuleError('armyNameMissing', { field: 'name' });
    return {
        ...fields,
        videoUrl: readVideoAddress(fields.videoUrl),
        gameLink: writeArmyLink(army),
    };
}

export default function ArmyEditorScreen() {
    const { t } = useWords();
    const tables = useTables();
    const [myHall] = useArmyHall();
    const editor = useItemEditor('army', { toForm: (item) => formOf(item, myHall), toFields });
    const { form, change } = editor;
    const [pasted, setPasted] = useState({ text: '' });

    function paste(text) {
        const { army, mayBeCut, error } = readPastedArmy(text);
        setPasted({ text, mayBeCut, error });
        if (!army) return;
        // A link carries no hall, so a new army starts at the lowest that can train it.
        const lowest = !editor.item && lowestHall(army, tables);
        const level = lowest ? Math.max(lowest, libraryLevels('main', tables)[0]) : form.level;
        change({ army, level });
    }

    function build(part) {
        // The pasted text no longer says what the army is.
        if (part.army) setPasted({ text: '' });
        change(part);
    }

    if (!editor.isReady) {
        return (
            <ScreenFrame>
                <QueryPlaceholder query={editor.query} />
            </ScreenFrame>
        );
    }
    return (
        <ArmyWorkbench
            name={form.name}
            army={form.army}
            level={form.level}
            footer={<EditorActions editor={editor} disabled={Boolean(pasted.error)} />}
            onChange={build}
        >
            <Panel>
                <PasteField
                    label={t('armyCheck.link')}
                    hint={t('armyEditor.linkHint')}
                    error={pasted.error}
                    value={pasted.text}
                    onChangeText={paste}
                />
                {pasted.mayBeCut && <Notice tone="amber" text={t('armyCheck.mayBeCut')} />}
                <ArmyWordsFields {...editor} notesHint={t('armyEditor.notesHint')} />
                <TextField
                    exact
                    inputMode="url"
                    label={t('armyEditor.video')}
                    hint={t('armyEditor.videoHint')}
                    error={editor.errorOf('videoUrl')}
                    maxLength={VIDEO_ADDRESS_LIMIT}
                    value={form.videoUrl}
                    onChangeText={(videoUrl) => change({ videoUrl })}
                />
            </Panel>
        </ArmyWorkbench>
    );
}
