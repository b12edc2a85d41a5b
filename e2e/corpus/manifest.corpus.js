import { test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkManifestEntry } from '../support/pdf/checkManifestEntry';

function readCorpusFile(name) {
  return readFileSync(path.join(process.env.CORPUS_DIRECTORY, name));
}

for (const entry of JSON.parse(readCorpusFile('manifest.json')).files) {
  test(entry.file, ({ page }) => checkManifestEntry(page, entry, readCorpusFile(entry.file)));
}
