// Builds, checks and compiles the release JavaScript of both platforms into build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { PROJECT_ROOT } from '../projectRoot';
import { findViolations } from './violations';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackageDirectory(packageName: string): string {
  return dirname(require.resolve(`${packageName}/package.json`));
}

function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
}

function runMetro(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  runCommand(
    join(getPackageDirectory('hermes-compiler'), 'hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
  );
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = join(PROJECT_ROOT, 'build', platform);
  const bundlePath = join(outputDirectory, 'index.jsbundle');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${platform}: ${statSync(bytecodePath).size} bytes of bytecode`);

  const violations = findViolations(
    readFileSync(bundlePath, 'utf8'),
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  for (const violation of violations) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
