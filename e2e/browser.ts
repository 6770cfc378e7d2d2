// The system's own Chromium: CHROMIUM_PATH, or else the first one on PATH.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name))
  )
  .find(existsSync);

export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };
