// Builds what a phone would run, as far as that is possible without the platforms' SDKs.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('build/bundles');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_OPTIONS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

async function runExpo(expoArguments, cwd) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const cliPath = path.resolve('node_modules/expo/bin/cli');
  const child = spawn(process.execPath, [cliPath, ...expoArguments], { cwd, env, stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo ${expoArguments.join(' ')} exited with code ${exitCode}`);
}

async function exportBundle(projectDirectory, outputName, options) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, outputName);
  // One process for each bundle takes less CPU time than Metro's workers, which each load and warm up Babel.
  await runExpo(
    ['export', '--output-dir', outputDirectory, '--max-workers', '1', ...options],
    projectDirectory,
  );
  return outputDirectory;
}

function assertNoDevSources(outputDirectory) {
  const mapPaths = readdirSync(outputDirectory, { recursive: true }).filter((name) => name.endsWith('.map'));
  if (mapPaths.length !== 1)
    throw new Error(`expected 1 source map in ${outputDirectory}, found ${mapPaths.length}`);
  const [mapPath] = mapPaths;
  const { sources } = JSON.parse(readFileSync(path.join(outputDirectory, mapPath), 'utf8'));
  if (!sources.includes('/App.js')) throw new Error(`${mapPath} does not list /App.js among its sources`);
  const devSources = sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source));
  if (devSources.length > 0)
    throw new Error(`${mapPath} contains development code: ${devSources.join(', ')}`);
  console.log(`${mapPath}: ${sources.length} modules, none from dev/`);
}

async function checkProductionBundle(platform) {
  assertNoDevSources(
    await exportBundle('.', platform, ['--platform', platform, '--source-maps', ...BYTECODE_OPTIONS]),
  );
}

async function runPrebuild() {
  const directory = mkdtempSync(path.join(tmpdir(), 'nibfolio-prebuild-'));
  try {
    PREBUILD_INPUTS.filter(existsSync).forEach((name) =>
      cpSync(name, path.join(directory, name), { recursive: true }),
    );
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
    await runExpo(
      ['prebuild', '--no-install', '--template', path.resolve('node_modules/expo/template.tgz')],
      directory,
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

await Promise.all([
  checkProductionBundle('ios'),
  checkProductionBundle('android'),
  exportBundle('dev', 'development', ['--platform', 'ios', '--no-bytecode', '--no-minify']),
  runPrebuild(),
]);
