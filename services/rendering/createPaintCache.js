import { BlurStyle, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

const MAX_PAINT_COUNT = 512;

function createPaint({ color, opacity = 1, strokeWidth, dash, blur, isAliased }) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  paint.setAntiAlias(!isAliased);
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  if (dash) paint.setPathEffect(Skia.PathEffect.MakeDash(dash));
  if (blur) paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true));
  return paint;
}

/** Shares Skia paints among the thousands of paths that have the same style. */
export function createPaintCache() {
  const paints = new Map();
  return {
    /** Returns a getter of the paint for `style`. A paint is valid until another getter is called. */
    createPaintGetter(style) {
      const key = `${style.color} ${style.opacity} ${style.strokeWidth} ${style.dash} ${style.blur} ${style.isAliased}`;
      return () => {
        if (paints.has(key)) return paints.get(key);
        if (paints.size >= MAX_PAINT_COUNT) {
          paints.forEach((paint) => paint.dispose());
          paints.clear();
        }
        paints.set(key, createPaint(style));
        return paints.get(key);
      };
    },
  };
}
