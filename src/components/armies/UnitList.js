import { useArmyWords } from '../../hooks/useArmy';
import { GAP, TYPE_SIZE } from '../../theme';
import UnitGrid from './UnitGrid';
import UnitLabel from './UnitLabel';

/** A panel's units in columns. Each of `entries` holds a UnitLabel's props. */
export default function UnitList({ entries }) {
    const { nameOf } = useArmyWords();
    const names = entries.map(({ unit }) => nameOf(unit));
    return (
        <UnitGrid
            names={names}
            fontSizeOf={() => TYPE_SIZE.small}
            beside={40}
            least={140}
            inset={GAP.medium}
        >
            {entries.map((entry, index) => (
                <UnitLabel key={index} {...entry} />
            ))}
        </UnitGrid>
    );
}
