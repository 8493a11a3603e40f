import which from 'which';

/** The headless shell comes first, because it opens a page with far less CPU time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
