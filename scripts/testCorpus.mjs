// Usage: npm run test:corpus -- DIRECTORY [Playwright options]
// Runs the PDFs that DIRECTORY/manifest.json lists through the viewer. docs/pdf.md describes the manifest.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const [directory = '', ...playwrightOptions] = process.argv.slice(2);
const corpusDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);

if (!existsSync(path.join(corpusDirectory, 'manifest.json'))) {
  console.error(`${corpusDirectory} has no manifest.json. Usage: npm run test:corpus -- DIRECTORY`);
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  ['node_modules/@playwright/test/cli.js', 'test', '--config', 'e2e/corpus', ...playwrightOptions],
  { stdio: 'inherit', env: { ...process.env, CORPUS_DIRECTORY: corpusDirectory } },
);
process.exit(status ?? 1);
