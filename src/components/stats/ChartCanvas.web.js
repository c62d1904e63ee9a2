// Skia's drawing API without its React renderer. The renderer needs WebGL, and it imports
// Reanimated, which Metro would then move from the picture zoom into the app's first download.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { useQuery } from '@tanstack/react-query';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { useEffect, useRef } from 'react';
import { PixelRatio } from 'react-native';

import { paintChart } from '../../lib/paintChart';

const ENGINE = {
    queryKey: ['chartEngine'],
    queryFn: () => startCanvasKit({ locateFile: (file) => `/${file}` }),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
};

/** `fallback` stands in if the engine cannot be downloaded. */
export default function ChartCanvas({ chart, colours, fallback }) {
    const element = useRef(null);
    const { data: CanvasKit, isError } = useQuery(ENGINE);
    const { width, height } = chart;
    const density = PixelRatio.get();

    useEffect(() => {
        if (!CanvasKit) return;
        const surface = new JsiSkSurface(CanvasKit, CanvasKit.MakeSWCanvasSurface(element.current));
        const canvas = surface.getCanvas();
        canvas.clear(CanvasKit.TRANSPARENT);
        canvas.scale(density, density);
        paintChart(JsiSkApi(CanvasKit), canvas, { chart, colours });
        surface.flush();
        surface.dispose();
    }, [CanvasKit, chart, colours, density]);

    if (isError) return fallback;
    return (
        <canvas
            ref={element}
            width={Math.round(width * density)}
            height={Math.round(height * density)}
            style={{ width, height }}
        />
    );
}
