import type { Versions } from './mergeFields';

/** Returns the lines of text that remain when each line of base is removed once. */
function listAddedLines(base: string, text: string): string[] {
  const lines = text.split('\n');
  for (const baseLine of base === '' ? [] : base.split('\n')) {
    const index = lines.indexOf(baseLine);
    if (index >= 0) lines.splice(index, 1);
  }
  return lines;
}

/** On a conflict, returns the remote text followed by the lines that local added or rewrote. */
export function mergeNotes({ base, local, remote }: Versions<string>): string {
  if (local === base) return remote;
  if (remote === base || remote === '') return local;

  const addedText = listAddedLines(base ?? remote, local)
    .join('\n')
    .trim();
  const isAlreadyPresent = `\n${remote}\n`.includes(`\n${addedText}\n`);
  return addedText === '' || local === remote || isAlreadyPresent
    ? remote
    : `${remote}\n${addedText}`;
}
