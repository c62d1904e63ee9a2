// Any link, read on the device: what is in it, and whether the player's hall can train it.
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { checkAgainstVillage } from '../../../core/armies/againstVillage.js';
import { listContents } from '../../../core/armies/contents.js';
import { readPastedArmy } from '../../../core/armies/pastedArmy.js';
import ArmyContents from '../../components/armies/ArmyContents';
import ArmyVerdict from '../../components/armies/ArmyVerdict';
import CopyTextButton from '../../components/armies/CopyTextButton';
import LowestHall from '../../components/armies/LowestHall';
import CopyButton from '../../components/library/CopyButton';
import LevelChips from '../../components/library/LevelChips';
import ActionButton from '../../components/ui/ActionButton';
import Labelled from '../../components/ui/Labelled';
import Notice from '../../components/ui/Notice';
import PasteField from '../../components/ui/PasteField';
import Placeholder from '../../components/ui/Placeholder';
import Row from '../../components/ui/Row';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useArmyHall, useLevelsAt } from '../../hooks/useArmy';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';

export default function ArmyCheckScreen({ navigation, route }) {
    const { t } = useWords();
    const tables = useTables();
    const [hall, browse] = useArmyHall();
    const levels = useLevelsAt(hall);
    const [text, setText] = useState(route.params?.link ?? '');
    const { army, gameLink, mayBeCut, error } = useMemo(() => readPastedArmy(text), [text]);

    function paste(pasted) {
        const isLayout = readPastedArmy(pasted).error?.code === 'armyLinkIsLayout';
        if (isLayout) navigation.replace(SCREEN.addBase, { link: pasted });
        else setText(pasted);
    }

    function renderActions() {
        const { canRun } = checkAgainstVillage(army, { hall, levels }, tables);
        const fitTitle = t(levels ? 'myVillage.fit' : 'armyBuilder.fit');
        const params = { link: gameLink, level: hall, ...(!canRun && { fit: true }) };
        const build = (
            <ActionButton
                compact
                kind={canRun ? 'secondary' : 'primary'}
                title={canRun ? t('armies.openBuilder') : fitTitle}
                style={styles.build}
                onPress={() => navigation.navigate(SCREEN.armyBuilder, params)}
            />
        );
        // The main action stands on the right, under the thumb.
        return (
            <Row>
                {canRun && build}
                <CopyButton
                    compact
                    kind={canRun ? 'primary' : 'secondary'}
                    icon={null}
                    itemType="army"
                    item={{ name: t('armies.unnamed'), gameLink }}
                    style={styles.copy}
                />
                {!canRun && build}
            </Row>
        );
    }

    return (
        <ScreenFrame footer={army && renderActions()}>
            <PasteField
                label={t('armyCheck.link')}
                hint={t('armyCheck.hint')}
                error={error}
                value={text}
                onChangeText={paste}
            />
            {mayBeCut && <Notice tone="amber" text={t('armyCheck.mayBeCut')} />}
            {army ? (
                <>
                    <LowestHall army={army} />
                    <Labelled label={t('armyCheck.yourHall')}>
                        <LevelChips value={hall} onChange={browse} />
                    </Labelled>
                    <ArmyVerdict army={army} hall={hall} levels={levels} />
                    <ArmyContents contents={listContents(army, tables)} hall={hall} />
                    <CopyTextButton army={{ gameLink }} />
                </>
            ) : (
                <Placeholder
                    icon="link"
                    title={t('armyCheck.empty')}
                    line={t('armyCheck.emptyLine')}
                />
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({ build: { flexGrow: 1, flexShrink: 1 }, copy: { flexGrow: 1 } });
