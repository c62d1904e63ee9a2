// What Fit changed: each swap, each removal and each new count, with the way back.
import { StyleSheet, View } from 'react-native';

import { GROUPS } from '../../../../core/armies/contents.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useWords } from '../../../hooks/useWords';
import ActionButton from '../../ui/ActionButton';
import AppText from '../../ui/AppText';
import Notice from '../../ui/Notice';
import Panel from '../../ui/Panel';
import Row from '../../ui/Row';
import UnitGlyph from '../UnitGlyph';

/**
 * The changes as lines, each `{group, unit, gone, arrival}`: the changes of the units that left, and that of
 * the unit that came or changed its count. Units with one stand-in share its line.
 */
function linesOf(changes) {
    const lines = new Map();
    for (const change of changes) {
        const { group, unit, to, replacement } = change;
        const shown = replacement ?? unit;
        const key = `${group} ${shown.gameId} ${to > 0 || Boolean(replacement)}`;
        const line = lines.get(key) ?? { group, unit: shown, gone: [] };
        if (to > 0) line.arrival = change;
        else line.gone.push(change);
        lines.set(key, line);
    }
    return [...lines.values()];
}

export default function FitChanges({ changes, onUndo }) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    if (changes.length === 0) return <Notice text={t('armyBuilder.fitNothing')} />;

    function describe({ group, unit, gone, arrival }) {
        const counted = (count, each) =>
            (count && group !== 'heroes' ? `${count}× ` : '') + nameOf(each);
        if (gone.length === 0) {
            return arrival.from === 0
                ? [counted(arrival.to, unit), t('armyBuilder.added')]
                : [nameOf(unit), `${arrival.from} → ${arrival.to}`];
        }
        const left = gone.map((change) => counted(change.from, change.unit)).join(', ');
        const why = [...new Set(gone.map(({ reason }) => t(`armyBuilder.reasons.${reason}`)))].join(
            ', ',
        );
        if (!gone[0].replacement) return [left, t('armyBuilder.removed', { why })];
        // Where the army had some of the stand-in already, its whole count is told apart.
        if (arrival?.from > 0)
            return [`${left} → ${nameOf(unit)} (${arrival.from} → ${arrival.to})`, why];
        return [`${left} → ${counted(arrival?.to, unit)}`, why];
    }

    const undo = (
        <ActionButton
            compact
            kind="plain"
            icon="arrow-undo"
            title={t('common.undo')}
            onPress={onUndo}
        />
    );
    return (
        <Panel title={t('armyBuilder.fitChanges')} aside={undo}>
            {linesOf(changes).map((line, index) => {
                const [what, how] = describe(line);
                const { group, unit, gone } = line;
                const isGone = gone.length > 0 && !gone[0].replacement;
                return (
                    <Row key={index}>
                        <UnitGlyph id={unit.gameId} kind={unit.kind} isMuted={isGone} />
                        <View style={styles.words}>
                            <AppText size="small">
                                {GROUPS[group]?.isDonated
                                    ? t('armies.inCastle', { name: what })
                                    : what}
                            </AppText>
                            <AppText size="caption" tone="soft">
                                {how}
                            </AppText>
                        </View>
                    </Row>
                );
            })}
        </Panel>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
