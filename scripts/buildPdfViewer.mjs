// Builds `pdf-viewer/` into one HTML file that needs no network: pdf.js, its worker and its data are inlined.
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'assets/generated';
const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist';
const RESOURCE_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];

async function bundleFile(name) {
  const { outputFiles } = await build({
    entryPoints: [`pdf-viewer/${name}`],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16.4', 'chrome110'],
    loader: { '.svg': 'dataurl', '.gif': 'dataurl' },
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

function buildResourceElements(directory) {
  return readdirSync(`${PDFJS_DIRECTORY}/${directory}`)
    .filter((name) => !name.endsWith('.js'))
    .map((name) => {
      const content = readFileSync(`${PDFJS_DIRECTORY}/${directory}/${name}`, 'base64');
      return `<script type="text/plain" id="${directory}/${name}">${content}</script>`;
    });
}

function formatScriptHash(text) {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

const [script, workerScript, workerStartScript, style] = await Promise.all(
  ['index.js', 'worker.js', 'startWorker.js', 'style.css'].map(bundleFile),
);

const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src ${formatScriptHash(workerStartScript)} ${formatScriptHash(script)} 'wasm-unsafe-eval'`,
  'worker-src blob:',
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data:',
  "form-action 'none'",
  "base-uri 'none'",
].join('; ');

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<link rel="icon" href="data:,">
<title>PDF</title>
<script type="application/json" id="worker">${JSON.stringify(workerScript).replaceAll('<', '\\u003c')}</script>
<script>${workerStartScript}</script>
<style>${style}</style>
</head>
<body>
<div id="container"><div class="pdfViewer"></div></div>
${RESOURCE_DIRECTORIES.flatMap(buildResourceElements).join('\n')}
<script>${script}</script>
</body>
</html>
`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/pdfViewer.html`, html);
