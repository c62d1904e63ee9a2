import { useNavigation } from '@react-navigation/native';

import { SCREEN } from '../../constants/screens';
import { useLinkedArmy } from '../../hooks/useArmy';
import { useWords } from '../../hooks/useWords';
import CopyCount from '../library/CopyCount';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import FactRow from '../ui/FactRow';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import ArmyContents from './ArmyContents';
import ArmyMarks from './ArmyMarks';
import CopyTextButton from './CopyTextButton';
import StrategyNotes from './StrategyNotes';
import VillagePanel from './VillagePanel';

export default function ArmyDetails({ army }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const { name, level, gameLink, sentBy } = army;
    const { contents } = useLinkedArmy(gameLink);
    const build = (more) =>
        navigation.navigate(SCREEN.armyBuilder, { link: gameLink, name, ...more });

    return (
        <>
            <Panel>
                <AppText size="title" role="heading" aria-level={2}>
                    {name}
                </AppText>
                <Row wrap spread>
                    <ArmyMarks showsLevel army={army} />
                    <CopyCount item={army} />
                </Row>
                {Boolean(sentBy) && <FactRow label={t('submit.sentBy')} value={sentBy} />}
                <Row even={140}>
                    <CopyTextButton army={army} />
                    <ActionButton
                        compact
                        kind="secondary"
                        icon="hammer"
                        title={t('armies.openBuilder')}
                        onPress={build}
                    />
                </Row>
            </Panel>
            <VillagePanel gameLink={gameLink} onFit={(hall) => build({ level: hall, fit: true })} />
            <StrategyNotes army={army} />
            <ArmyContents contents={contents} hall={level} />
        </>
    );
}
