// Any link, read on the device: what is in it, and whether the player's hall can train it.
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { lowestHall } from '../../../core/armies/checkArmy.js';
import { listContents } from '../../../core/armies/contents.js';
import { readPastedArmy } from '../../../core/armies/pastedArmy.js';
import ArmyContents from '../../components/armies/ArmyContents';
import ArmyVerdict from '../../components/armies/ArmyVerdict';
import CopyButton from '../../components/library/CopyButton';
import LevelChips from '../../components/library/LevelChips';
import ActionButton from '../../components/ui/ActionButton';
import AnswerCard from '../../components/ui/AnswerCard';
import Labelled from '../../components/ui/Labelled';
import Notice from '../../components/ui/Notice';
import PasteField from '../../components/ui/PasteField';
import Placeholder from '../../components/ui/Placeholder';
import Row from '../../components/ui/Row';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useMyHall } from '../../hooks/useArmy';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { chooseLevel } from '../../store/preferences';

export default function ArmyCheckScreen({ navigation }) {
    const { t, terms } = useWords();
    const tables = useTables();
    const hall = useMyHall();
    const [text, setText] = useState('');
    const { army, gameLink, error } = useMemo(() => readPastedArmy(text), [text]);

    function renderActions() {
        return (
            <Row>
                <ActionButton
                    compact
                    kind="secondary"
                    title={t('armies.openBuilder')}
                    style={styles.action}
                    onPress={() => navigation.navigate(SCREEN.armyBuilder, { link: gameLink })}
                />
                <CopyButton
                    compact
                    icon={null}
                    itemType="army"
                    item={{ name: t('armies.unnamed'), gameLink }}
                    style={styles.copy}
                />
            </Row>
        );
    }

    function renderFindings() {
        const lowest = lowestHall(army, tables);
        return (
            <>
                {lowest ? (
                    <AnswerCard
                        label={t('armyCheck.lowestHall')}
                        answer={terms.level('main', lowest)}
                    />
                ) : (
                    <Notice tone="red" text={t('armyCheck.noHall')} />
                )}
                <Labelled label={t('armyCheck.yourHall')}>
                    <LevelChips value={hall} onChange={(chosen) => chooseLevel('main', chosen)} />
                </Labelled>
                <ArmyVerdict army={army} hall={hall} />
                <ArmyContents contents={listContents(army, tables)} hall={hall} />
            </>
        );
    }

    return (
        <ScreenFrame footer={army && renderActions()}>
            <PasteField
                label={t('armyCheck.link')}
                hint={t('armyCheck.hint')}
                error={error}
                value={text}
                onChangeText={setText}
            />
            {army ? (
                renderFindings()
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

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 }, copy: { flexGrow: 1 } });
