import { Canvas, Picture, Skia, createPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { paintChart } from '../../lib/paintChart';

export default function ChartCanvas({ chart, colours }) {
    const picture = useMemo(
        () => createPicture((canvas) => paintChart(Skia, canvas, { chart, colours })),
        [chart, colours],
    );
    return (
        <Canvas style={{ width: chart.width, height: chart.height }}>
            <Picture picture={picture} />
        </Canvas>
    );
}
