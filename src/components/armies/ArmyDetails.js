import { useNavigation } from '@react-navigation/native';

import { contentsAsText } from '../../../core/armies/armyText.js';
import { copyText } from '../../actions/copying';
import { SCREEN } from '../../constants/screens';
import { useArmyWords, useLinkContents } from '../../hooks/useArmy';
import { useWords } from '../../hooks/useWords';
import CopyCount from '../library/CopyCount';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import ArmyContents from './ArmyContents';
import ArmyMarks from './ArmyMarks';
import StrategyNotes from './StrategyNotes';

export default function ArmyDetails({ army }) {
    const { t, terms } = useWords();
    const words = useArmyWords();
    const navigation = useNavigation();
    const { name, level, gameLink } = army;
    const contents = useLinkContents(gameLink);

    function copyAsText() {
        const heading = `${name} (${terms.level('main', level)})`;
        copyText([heading, contentsAsText(contents, words), gameLink].join('\n'));
    }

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
                <Row even={140}>
                    <ActionButton
                        compact
                        kind="secondary"
                        icon="document-text"
                        title={t('armies.copyText')}
                        onPress={copyAsText}
                    />
                    <ActionButton
                        compact
                        kind="secondary"
                        icon="hammer"
                        title={t('armies.openBuilder')}
                        onPress={() =>
                            navigation.navigate(SCREEN.armyBuilder, { link: gameLink, name })
                        }
                    />
                </Row>
            </Panel>
            <StrategyNotes notes={army.notes} />
            <ArmyContents contents={contents} hall={level} />
        </>
    );
}
