// Opens empty, on one of My armies (`id`), or on any `link` with an optional `name`.
import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { attempt } from '../../../core/RuleError.js';
import { emptyArmy } from '../../../core/armies/armyShape.js';
import { readPastedArmy } from '../../../core/armies/pastedArmy.js';
import { writeArmyLink } from '../../../core/links/armyLink.js';
import { shareAddress } from '../../actions/copying';
import ArmyWorkbench from '../../components/armies/builder/ArmyWorkbench';
import SaveArmySheet from '../../components/armies/builder/SaveArmySheet';
import CopyButton from '../../components/library/CopyButton';
import ActionButton from '../../components/ui/ActionButton';
import IconAction from '../../components/ui/IconAction';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import { useMyHall } from '../../hooks/useArmy';
import { useLeaveGuard } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { useMyArmies } from '../../store/myArmies';

function startingPoint({ id, link = '', name = '' } = {}, level) {
    const kept = useMyArmies.getState().armies.find((army) => army.id === id);
    const { gameLink, ...start } = kept ?? { name, level, gameLink: link };
    const { army = emptyArmy(), error } = readPastedArmy(gameLink);
    return { ...start, army, error };
}

const linkOf = (army) => attempt(() => writeArmyLink(army)).value;

export default function ArmyBuilderScreen({ navigation, route }) {
    const { t, terms } = useWords();
    const myHall = useMyHall();
    const [saved, setSaved] = useState(() => startingPoint(route.params, myHall));
    const [{ army, level }, setDraft] = useState(saved);
    const [isNaming, setNaming] = useState(false);

    const gameLink = linkOf(army);
    const isMoved = Boolean(saved.id) && level !== saved.level;
    useLeaveGuard(Boolean(gameLink) && (gameLink !== linkOf(saved.army) || isMoved));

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
                army={army}
                level={level}
                startsAt={gameLink || saved.error ? undefined : 'troops'}
                footer={actions}
                onChange={(change) => setDraft((draft) => ({ ...draft, ...change }))}
            >
                {saved.error && !gameLink && <Notice error={saved.error} />}
            </ArmyWorkbench>
            {isNaming && (
                <SaveArmySheet
                    army={{ id: saved.id, name: saved.name, level, gameLink }}
                    onSaved={(kept) => setSaved({ ...kept, army })}
                    onClose={() => setNaming(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
