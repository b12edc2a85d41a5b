import { createDataUri } from './createDataUri';
import { FONT_ASSETS } from '../../../theme/fontAssets';

// A CSS pixel prints at a different size in WebKit and in Chromium, so no length is absolute: each drawing
// spans the paper's width. Without ligatures, copied text has the letters that were typed.
const PAGE_STYLES = `
@page { margin: 0 }
html, body { margin: 0; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none }
section + section { page-break-before: always }
svg { display: block; width: 100%; text-rendering: geometricPrecision; font-variant-ligatures: none }`;
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

/** Returns `formatHtml(svgs)`, which resolves to a self-contained document with one of `svgs` on each page. */
export function createHtmlFormatter(assets) {
  const fontRulesByFamily = new Map();

  async function loadFontRule(family) {
    if (!fontRulesByFamily.has(family)) {
      const uri = await createDataUri(await assets.readBytes(FONT_ASSETS[family]), 'font/ttf');
      fontRulesByFamily.set(family, `@font-face { font-family: ${family}; src: url(${uri}) }`);
    }
    return fontRulesByFamily.get(family);
  }

  return async function formatHtml(svgs) {
    const body = svgs.map((svg) => `<section>${svg}</section>`).join('');
    const fontRules = [];
    for (const family of Object.keys(FONT_ASSETS)) {
      if (body.includes(family)) fontRules.push(await loadFontRule(family));
    }
    return `<!doctype html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${fontRules.join('\n')}${PAGE_STYLES}</style></head><body>${body}</body></html>`;
  };
}
