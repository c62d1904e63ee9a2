// Opens empty, on one of My armies (`id`), or on any `link` with an optional `name` and `level`.
// With `fit`, it opens on the link's army already fitted.
import { useDeferredValue, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { attempt } from '../../../core/RuleError.js';
import { emptyArmy } from '../../../core/armies/armyShape.js';
import { readPastedArmy } from '../../../core/armies/pastedArmy.js';
import { writeArmyLink } from '../../../core/links/armyLink.js';
import { OWN_ARMIES } from '../../../core/records/ownArmyKind.js';
import { shareAddress } from '../../actions/copying';
import ArmyWorkbench from '../../components/armies/builder/ArmyWorkbench';
import SaveArmySheet from '../../components/armies/builder/SaveArmySheet';
import CopyButton from '../../components/library/CopyButton';
import ActionButton from '../../components/ui/ActionButton';
import IconAction from '../../components/ui/IconAction';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import { useArmyHall, useKnownVillage, useLevelsAt } from '../../hooks/useArmy';
import { fitOf } from '../../hooks/useArmyEditing';
import { useLeaveGuard } from '../../hooks/useConfirm';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { storedRecords } from '../../store/records';

function startingPoint({ id, link = '', name = '', level, fit } = {}, { hall, village, tables }) {
    const record = storedRecords(OWN_ARMIES).find((kept) => kept.id === id);
    const asked = tables.hallCapacities[level]?.hall ?? hall;
    const start = { record, name: record?.name ?? name, level: record?.level ?? asked };
    const { army = emptyArmy(), error } = readPastedArmy(record?.gameLink ?? link);
    if (!fit || error || record) return { ...start, army, error };

    const firstFit = fitOf(army, asked, tables, village?.hall === asked ? village.levels : null);
    return { ...start, army: firstFit.army, firstFit };
}

const linkOf = (army) => attempt(() => writeArmyLink(army)).value;

export default function ArmyBuilderScreen({ navigation, route }) {
    const { t, terms } = useWords();
    const [hall] = useArmyHall();
    const player = { hall, village: useKnownVillage(), tables: useTables() };
    const [saved, setSaved] = useState(() => startingPoint(route.params, player));
    const [{ army, level }, setDraft] = useState(saved);
    const [isNaming, setNaming] = useState(false);
    const levels = useLevelsAt(level);

    const gameLink = linkOf(army);
    const savedLink = useMemo(() => linkOf(saved.army), [saved.army]);
    const isMoved = Boolean(saved.record) && level !== saved.level;
    const hasUnsaved = Boolean(gameLink) && (gameLink !== savedLink || isMoved);
    // Arming the guard redraws the navigator, which the first tap should not wait for.
    useLeaveGuard(useDeferredValue(hasUnsaved));

    const hallTitle = terms.level('main', level);
    useLayoutEffect(() => {
        navigation.setOptions({ headerTitle: hallTitle });
    }, [navigation, hallTitle]);

    const actions = (
        <Row>
            <IconAction
                icon="share-social-outline"
                label={t('common.share')}
                disabled={!gameLink}
                onPress={() => shareAddress(saved.name || hallTitle, gameLink)}
            />
            <ActionButton
                compact
                kind="secondary"
                title={t('common.save')}
                disabled={!gameLink}
                style={styles.action}
                onPress={() => setNaming(true)}
            />
            <CopyButton
                compact
                itemType="army"
                item={{ name: t('armies.unnamed'), gameLink }}
                icon={null}
                disabled={!gameLink}
                style={styles.action}
            />
        </Row>
    );

    return (
        <>
            <ArmyWorkbench
                name={saved.name}
                army={army}
                level={level}
                levels={levels}
                firstFit={saved.firstFit}
                startsAt={gameLink || saved.error ? undefined : 'troops'}
                footer={actions}
                onChange={(change) => setDraft((draft) => ({ ...draft, ...change }))}
            >
                {saved.error && !gameLink && <Notice error={saved.error} />}
            </ArmyWorkbench>
            {isNaming && (
                <SaveArmySheet
                    army={{ name: saved.name, level, gameLink }}
                    opened={saved.record}
                    onSaved={(record) => setSaved({ record, name: record.name, level, army })}
                    onClose={() => setNaming(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
