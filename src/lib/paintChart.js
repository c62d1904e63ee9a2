// Paints a chart from `layOutChart` with Skia's drawing calls, which phones and browsers share.

const LINE_WIDTH = 2.5;
const CROWDED_FROM = 32;

export function paintChart(Skia, canvas, { chart, colours }) {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);

    paint.setColor(Skia.Color(colours.grid));
    paint.setStrokeWidth(1);
    for (const { y } of chart.grid) canvas.drawLine(0, y, chart.width, y, paint);

    paint.setColor(Skia.Color(colours.line));
    paint.setStrokeWidth(LINE_WIDTH);
    const radius = chart.runs.flat().length >= CROWDED_FROM ? 2 : 4.5;
    for (const run of chart.runs) {
        run.forEach(({ x, y }, index) => {
            const before = run[index - 1];
            if (before) canvas.drawLine(before.x, before.y, x, y, paint);
            canvas.drawCircle(x, y, radius, paint);
        });
    }
    paint.dispose();
}
