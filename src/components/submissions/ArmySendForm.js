import { RuleError, attempt } from '../../../core/RuleError.js';
import { placeArmy } from '../../../core/armies/placeArmy.js';
import { DEFAULT_PURPOSE } from '../../../core/armies/vocabulary.js';
import { useSending } from '../../hooks/useSending';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import Badge from '../ui/Badge';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import ArmyWordsFields from './ArmyWordsFields';
import SendFrame from './SendFrame';

export default function ArmySendForm({ army }) {
    const { terms } = useWords();
    const tables = useTables();
    const { gameLink, level } = army;
    // An own army may be one that its hall cannot train, which the library does not take.
    const { error: fault } = attempt(() => placeArmy({ gameLink, level }, tables));

    function toFields({ name, difficulty, purpose, notes }) {
        if (fault) throw fault;
        if (!name.trim()) throw new RuleError('armyNameMissing', { field: 'name' });
        if (!difficulty) throw new RuleError('difficultyUnchosen', { field: 'difficulty' });
        return { gameLink, level, name, difficulty, purpose, notes };
    }
    const start = { name: army.name, purpose: DEFAULT_PURPOSE, notes: '' };
    const sending = useSending('army', start, toFields);
    const fields = ['name', 'difficulty', ...(fault ? [fault.details.field] : [])];

    return (
        <SendFrame itemType="army" sending={sending} fields={fields}>
            {fault && <Notice error={fault} />}
            <Panel>
                <Row>
                    <Badge text={terms.level('main', level)} />
                </Row>
                <ArmyWordsFields {...sending} />
            </Panel>
        </SendFrame>
    );
}
