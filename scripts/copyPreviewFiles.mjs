// Copies the files that the browser preview loads by URL into `dev/public`.
import { cpSync } from 'node:fs';

const SOURCES_BY_TARGET = {
  canvaskit: 'canvaskit-wasm/bin/full',
};

for (const [target, source] of Object.entries(SOURCES_BY_TARGET)) {
  cpSync(`node_modules/${source}`, `dev/public/${target}`, { recursive: true });
}
