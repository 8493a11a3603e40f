import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
