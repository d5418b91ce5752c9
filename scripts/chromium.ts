import { existsSync } from 'node:fs';
import path from 'node:path';
import { run } from './run';

const PROGRAMS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const { PATH = '', PROGRAMFILES, LOCALAPPDATA } = process.env;

const USUAL_PLACES = [
  ...PATH.split(path.delimiter).flatMap((folder) =>
    PROGRAMS.map((name) => path.join(folder, name)),
  ),
  '/opt/google/chrome/chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  ...[PROGRAMFILES, LOCALAPPDATA].flatMap((folder) =>
    folder ? [path.join(folder, 'Google/Chrome/Application/chrome.exe')] : [],
  ),
];

/** CHROMIUM_PATH, an installed Chromium or Chrome, or failing those Playwright's download. */
export async function findChromium(): Promise<string> {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const downloaded = (await import('@playwright/test')).chromium.executablePath();
  const found = [...USUAL_PLACES, downloaded].find((place) => existsSync(place));
  if (found) return found;
  try {
    run('@playwright/test:playwright', ['install', '--no-shell', 'chromium']);
    return downloaded;
  } catch (cause) {
    throw new Error(
      'the browser tests need Chromium or Chrome. Install one (on Debian: "apt-get install chromium fonts-noto-cjk"), or set CHROMIUM_PATH to its program',
      { cause },
    );
  }
}
