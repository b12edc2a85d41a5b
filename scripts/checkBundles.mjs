// Builds what a phone would run, as far as that is possible without the platforms' SDKs.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('build/bundles');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

function runExpo(expoArguments, cwd) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...expoArguments], {
    cwd,
    env,
    stdio: 'inherit',
  });
}

function exportBundles(projectDirectory, outputName, options) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, outputName);
  // Metro's default is one worker on two cores.
  const workerOptions = ['--max-workers', String(availableParallelism())];
  runExpo(['export', '--output-dir', outputDirectory, ...workerOptions, ...options], projectDirectory);
  return outputDirectory;
}

function assertNoDevSources(outputDirectory) {
  const mapPaths = readdirSync(outputDirectory, { recursive: true }).filter((name) => name.endsWith('.map'));
  if (mapPaths.length !== 2)
    throw new Error(`expected 2 source maps in ${outputDirectory}, found ${mapPaths.length}`);
  for (const mapPath of mapPaths) {
    const { sources } = JSON.parse(readFileSync(path.join(outputDirectory, mapPath), 'utf8'));
    if (!sources.includes('/App.js')) throw new Error(`${mapPath} does not list /App.js among its sources`);
    const devSources = sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source));
    if (devSources.length > 0)
      throw new Error(`${mapPath} contains development code: ${devSources.join(', ')}`);
    console.log(`${mapPath}: ${sources.length} modules, none from dev/`);
  }
}

function runPrebuild() {
  const directory = mkdtempSync(path.join(tmpdir(), 'nibfolio-prebuild-'));
  try {
    PREBUILD_INPUTS.filter(existsSync).forEach((name) =>
      cpSync(name, path.join(directory, name), { recursive: true }),
    );
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
    runExpo(
      ['prebuild', '--no-install', '--template', path.resolve('node_modules/expo/template.tgz')],
      directory,
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

assertNoDevSources(
  exportBundles('.', 'production', [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...bytecodeOptions,
  ]),
);
exportBundles('dev', 'development', ['--platform', 'ios', '--no-bytecode', '--no-minify']);
runPrebuild();
