import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

// macOS installers do not add the browser to PATH.
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns CHROMIUM_PATH when set, otherwise the first installed Chromium or Chrome. */
export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH ${configuredPath} does not exist`);
    }
    return configuredPath;
  }

  const searchDirectories = (process.env.PATH ?? '').split(delimiter);
  const executablePath = [
    ...EXECUTABLE_NAMES.flatMap(name =>
      searchDirectories.map(directory => join(directory, name)),
    ),
    ...MACOS_EXECUTABLE_PATHS,
  ].find(path => existsSync(path));
  if (!executablePath) {
    throw new Error(
      `PATH contains none of ${EXECUTABLE_NAMES.join(', ')}; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
