import { View } from 'react-native';

import { useFigures } from '../../hooks/useFigures';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Panel from '../ui/Panel';
import Row from '../ui/Row';

const ROWS = [['trophies', 'bestTrophies'], ['donations', 'donationsReceived'], ['warStars']];

export default function PlayerFigures({ player }) {
    const { format } = useWords();
    const describe = useFigures();

    const renderFigure = ({ value: figure, title, icon, tone }) => (
        <View key={figure} accessible>
            <Row>
                <Glyph name={icon} tone={tone} />
                <AppText size="title">{format.number(player[figure])}</AppText>
            </Row>
            <AppText size="small" tone="soft">
                {title}
            </AppText>
        </View>
    );

    return (
        <Panel>
            {ROWS.map((figures) => (
                <Row key={figures[0]} even={120} gap={GAP.medium}>
                    {figures.map(describe).map(renderFigure)}
                </Row>
            ))}
        </Panel>
    );
}
