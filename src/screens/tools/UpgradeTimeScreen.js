import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { WAYS, switchWay } from '../../../core/upgrades/inputs.js';
import { chooseVillage } from '../../actions/villages';
import BuilderWatch from '../../components/reminders/BuilderWatch';
import SectionTabs from '../../components/ui/SectionTabs';
import Board from '../../components/upgrades/Board';
import Calculator from '../../components/upgrades/Calculator';
import { useUpgradeCalculator } from '../../components/upgrades/useUpgradeCalculator';
import { useVillages } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';

const BOARD = 'board';

export default function UpgradeTimeScreen() {
    const { t } = useWords();
    const calculator = useUpgradeCalculator();
    const villages = useVillages().filter(({ exported }) => exported);
    const offered = villages.length > 0 ? [BOARD, ...WAYS] : WAYS;
    const { planId, way = calculator.inputs.way } = useRoute().params ?? {};
    const [picked, setPicked] = useState(villages.length > 0 && !planId ? BOARD : way);
    const [opensPins, setOpensPins] = useState(false);
    const tab = offered.includes(picked) ? picked : offered[0];

    // A saved plan is of one way, so it has no tabs.
    if (calculator.isOpenedPlan)
        return <Calculator calculator={calculator} way={calculator.inputs.way} />;

    function open(value) {
        setPicked(value);
        setOpensPins(false);
        if (value !== BOARD) calculator.change((inputs) => switchWay(inputs, value));
    }

    const tabs = (
        <SectionTabs
            label={t('upgrades.way')}
            options={offered.map((value) => ({ value, title: t(`upgrades.ways.${value}`) }))}
            value={tab}
            onChange={open}
        />
    );

    if (tab !== BOARD) {
        return (
            <>
                <Calculator
                    calculator={calculator}
                    way={tab}
                    tabs={tabs}
                    opensPins={opensPins}
                    onOpenBoard={() => open(BOARD)}
                />
                <BuilderWatch villages={villages} />
            </>
        );
    }

    function openVillage({ id }, { toPin = false } = {}) {
        chooseVillage(id);
        setPicked('export');
        setOpensPins(toPin);
    }
    return <Board villages={villages} tabs={tabs} onOpenVillage={openVillage} />;
}
