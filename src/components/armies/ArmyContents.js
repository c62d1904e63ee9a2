// Everything in an army, each part on its own panel and measured against a hall.
import { StyleSheet, View } from 'react-native';

import { PARTS, stacksIn } from '../../../core/armies/armyText.js';
import { PART_LOOK } from '../../constants/armies';
import { useArmyWords, useCapacity } from '../../hooks/useArmy';
import { GAP } from '../../theme';
import Panel from '../ui/Panel';
import HeroRow from './HeroRow';
import MeterRow from './MeterRow';
import StackRow from './StackRow';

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
                    <View style={styles.stacks}>
                        {stacks.map((stack) => (
                            <StackRow
                                key={stack.unit.gameId}
                                stack={stack}
                                tone={PART_LOOK[part].tone}
                            />
                        ))}
                    </View>
                </Panel>
            )
        );
    });
}

const styles = StyleSheet.create({ stacks: { gap: GAP.small } });
