import { ClipOp, Skia } from '@shopify/react-native-skia';

import { createPaintCache } from './createPaintCache';
import { drawImageInBounds } from './drawImageInBounds';
import { layoutParagraph } from './layoutParagraph';
import { recordPicture, toSkiaRect } from './skiaCanvas';
import { buildRectanglePath } from '../../model/geometry/pathData';

/** In surface units. A phone shows a frame or page at about half size. */
const MAX_LABEL_FONT_SIZE = 24;

/** Returns a pill in the middle of `bounds`. Its colors suit both appearances. */
function getDownloadingLabelCommands(bounds) {
  const fontSize = Math.min(MAX_LABEL_FONT_SIZE, bounds.w / 10, bounds.h / 2);
  const [w, h] = [9 * fontSize, 2 * fontSize];
  const [x, y] = [bounds.x + (bounds.w - w) / 2, bounds.y + (bounds.h - h) / 2];
  const textStyle = { font: 'semibold', align: 'center', color: '#FFFFFF', fontSize, lineHeight: h };
  return [
    { kind: 'path', path: buildRectanglePath({ x, y, w, h }, h / 2), fill: '#737373' },
    { kind: 'text', text: 'Downloading…', x, y, width: w, ...textStyle },
  ];
}

function createSkiaPath(path) {
  return Array.isArray(path) ? Skia.Path.MakeFromCmds(path) : Skia.Path.MakeFromSVGString(path);
}

/**
 * Draws draw commands (see `DrawCommand`) on Skia canvases. `compileCommands` returns a drawable,
 * `{draw(canvas), dispose()}`, that holds the parsed paths and laid-out text for repeated drawing.
 */
export function createSkiaRenderer({ fontProvider, imageCache }) {
  const { createPaintGetter } = createPaintCache();
  const getImagePaint = createPaintGetter({ color: '#000000' });
  const getPlaceholderPaint = createPaintGetter({ color: '#808080', opacity: 0.18 });

  function compilePath({ path: pathData, fill, stroke, strokeWidth = 1, dash, opacity, blur, isAliased }) {
    const path = createSkiaPath(pathData);
    const getFillPaint = fill && createPaintGetter({ color: fill, opacity, blur });
    const getStrokePaint =
      stroke && createPaintGetter({ color: stroke, opacity, strokeWidth, dash, isAliased });
    return {
      draw(canvas) {
        if (getFillPaint) canvas.drawPath(path, getFillPaint());
        if (getStrokePaint) canvas.drawPath(path, getStrokePaint());
      },
      dispose: () => path.dispose(),
    };
  }

  /** Keeps a picture, because Hermes counts every paragraph as 1 MB and aborts when its heap reaches 3 GB. */
  function compileText(command) {
    const paragraph = layoutParagraph(command, fontProvider);
    const picture = recordPicture((canvas) => paragraph.paint(canvas, command.x, command.y));
    paragraph.dispose();
    return { draw: (canvas) => canvas.drawPicture(picture), dispose: () => picture.dispose() };
  }

  function compileImage({ fileName, bounds }) {
    return {
      draw(canvas) {
        const image = imageCache.getImage(fileName);
        if (image) {
          drawImageInBounds(canvas, image, bounds, getImagePaint());
        } else {
          canvas.drawRect(toSkiaRect(bounds), getPlaceholderPaint());
          if (imageCache.isMissing(fileName)) drawCommands(canvas, getDownloadingLabelCommands(bounds));
        }
      },
    };
  }

  function compileGroup({ commands, matrix, clipPath, opacity }) {
    const content = compileCommands(commands);
    const clip = clipPath && createSkiaPath(clipPath);
    const getLayerPaint = opacity < 1 && createPaintGetter({ color: '#000000', opacity });
    return {
      draw(canvas) {
        if (getLayerPaint) canvas.saveLayer(getLayerPaint());
        else canvas.save();
        if (matrix)
          canvas.concat([matrix[0], matrix[2], matrix[4], matrix[1], matrix[3], matrix[5], 0, 0, 1]);
        if (clip) canvas.clipPath(clip, ClipOp.Intersect, true);
        content.draw(canvas);
        canvas.restore();
      },
      dispose() {
        content.dispose();
        if (clip) clip.dispose();
      },
    };
  }

  const compilersByKind = { path: compilePath, text: compileText, image: compileImage, group: compileGroup };

  function compileCommands(commands) {
    const drawables = commands.map((command) => compilersByKind[command.kind](command));
    return {
      draw: (canvas) => drawables.forEach((drawable) => drawable.draw(canvas)),
      dispose: () => drawables.forEach((drawable) => drawable.dispose?.()),
    };
  }

  function drawCommands(canvas, commands) {
    const drawable = compileCommands(commands);
    drawable.draw(canvas);
    drawable.dispose();
  }

  function measureText(command) {
    const paragraph = layoutParagraph(command, fontProvider);
    const size = { width: Math.max(0, Math.ceil(paragraph.getLongestLine())), height: paragraph.getHeight() };
    paragraph.dispose();
    return size;
  }

  return {
    fontProvider,
    imageCache,
    compileCommands,
    measureText,
    drawCommands,

    /** Returns the `DrawContext` for the items of `session`. */
    createDrawContext: (session, colors) => ({ colors, getRecord: session.getRecord, measureText }),
  };
}
