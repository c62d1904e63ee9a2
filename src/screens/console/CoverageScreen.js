// The library as a grid of levels by category, to show where a curator's ten minutes should go.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { THIN_BELOW } from '../../../core/curation/coverage.js';
import { CONFIRMED_DAYS } from '../../../core/library/freshness.js';
import { libraryLevels } from '../../../core/library/levels.js';
import { CATEGORIES, LACKS, LAYOUT_REALMS } from '../../../core/library/vocabulary.js';
import CoverageCell from '../../components/console/CoverageCell';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import ChipRow from '../../components/ui/ChipRow';
import Panel from '../../components/ui/Panel';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import Row from '../../components/ui/Row';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SectionTabs from '../../components/ui/SectionTabs';
import { CATEGORY_LOOK } from '../../constants/library';
import { useCoverage } from '../../hooks/useConsole';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';

export default function CoverageScreen() {
    const { t, terms } = useWords();
    const [village, setVillage] = useState(LAYOUT_REALMS[0]);
    const [lacks, setLacks] = useState(null);
    const coverage = useCoverage();
    const levels = libraryLevels(village, useTables());
    // The newest hall is where layouts are wanted most.
    if (village !== 'capital') levels.reverse();

    function drawLevel(level) {
        const cells = coverage.data.items.filter(
            (cell) => cell.village === village && cell.level === level,
        );
        return (
            <View key={level}>
                <AppText size="small" bold style={styles.level}>
                    {terms.level(village, level)}
                </AppText>
                <Row gap={0}>
                    {CATEGORIES.map((category) => (
                        <CoverageCell
                            key={category}
                            place={{ village, level, category }}
                            counts={cells.find((cell) => cell.category === category)}
                            lacks={lacks}
                        />
                    ))}
                </Row>
            </View>
        );
    }

    const villages = (
        <SectionTabs
            label={t('layouts.village')}
            options={LAYOUT_REALMS.map((value) => ({
                value,
                title: t(`layouts.villages.${value}`),
            }))}
            value={village}
            onChange={setVillage}
        />
    );
    const views = [
        { value: null, title: t('coverage.thin') },
        ...LACKS.map((value) => ({ value, title: t(`console.lacks.${value}`) })),
    ];

    return (
        <ScreenFrame header={villages}>
            <ChipRow label={t('console.gaps')} options={views} value={lacks} onChange={setLacks} />
            <AppText size="small" tone="soft">
                {t(`coverage.lines.${lacks ?? 'thin'}`, {
                    least: THIN_BELOW,
                    days: CONFIRMED_DAYS,
                })}
            </AppText>
            {coverage.data ? (
                <Panel style={styles.grid}>
                    <Row wrap gap={GAP.tiny} style={styles.legend}>
                        {CATEGORIES.map((category) => (
                            <Badge
                                key={category}
                                icon={CATEGORY_LOOK[category].icon}
                                text={t(`layouts.categories.${category}`)}
                            />
                        ))}
                    </Row>
                    {levels.map(drawLevel)}
                </Panel>
            ) : (
                <QueryPlaceholder query={coverage} />
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    // It takes some of the screen's margin, so that each cell is as wide as a thumb.
    grid: { gap: GAP.small, marginHorizontal: -GAP.medium, paddingHorizontal: 6, borderRadius: 0 },
    legend: { paddingHorizontal: GAP.small },
    level: { paddingHorizontal: GAP.small },
});
