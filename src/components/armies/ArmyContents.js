// Everything in an army, each part on its own panel and measured against a hall.
import { PARTS, stacksIn } from '../../../core/armies/armyText.js';
import { largestFirst } from '../../../core/armies/contents.js';
import { useArmyWords, useCapacity } from '../../hooks/useArmy';
import Panel from '../ui/Panel';
import HeroRow from './HeroRow';
import MeterRow from './MeterRow';
import UnitList from './UnitList';

export default function ArmyContents({ contents, hall }) {
    const { titles } = useArmyWords();
    const capacity = useCapacity(hall);
    const meters = (names) => <MeterRow names={names} contents={contents} capacity={capacity} />;

    return Object.entries(PARTS).map(([part, groups]) => {
        if (part === 'heroes') {
            return (
                contents.heroes.length > 0 && (
                    <Panel key={part} title={titles.heroes} aside={meters(['heroSlots'])}>
                        {contents.heroes.map((hero, index) => (
                            <HeroRow key={index} hero={hero} />
                        ))}
                    </Panel>
                )
            );
        }
        const stacks = stacksIn(contents, part);
        const hasOneMeter = groups.length === 1;
        return (
            stacks.length > 0 && (
                <Panel key={part} title={titles[part]} aside={hasOneMeter && meters(groups)}>
                    {!hasOneMeter && meters(groups)}
                    <UnitList entries={hasOneMeter ? largestFirst(stacks) : stacks} />
                </Panel>
            )
        );
    });
}
