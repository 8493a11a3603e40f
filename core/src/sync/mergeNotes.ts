import { diff3Merge } from 'node-diff3';

/** Two edits of one value and their common ancestor. local is the later write. */
export interface Versions<TValue> {
  base: TValue;
  local: TValue;
  remote: TValue;
}

type AuthorNames = Omit<Versions<string>, 'base'>;

function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

/** Removes one occurrence from lines for each element of removedLines. */
function subtractLines(lines: string[], removedLines: string[]): string[] {
  const remainingLines = [...lines];
  for (const line of removedLines) {
    const index = remainingLines.indexOf(line);
    if (index >= 0) remainingLines.splice(index, 1);
  }
  return remainingLines;
}

/** Merges one run of adjacent lines that both sides changed. */
function mergeLines({ base, local, remote }: Versions<string[]>, names: AuthorNames): string[] {
  const [localAdditions, remoteAdditions] = [local, remote].map((lines) =>
    subtractLines(lines, base),
  );
  const localOnlyLines = subtractLines(localAdditions, remoteAdditions);
  const remoteOnlyLines = subtractLines(remoteAdditions, localAdditions);
  const localRemovals = subtractLines(base, local);
  const mergedLines = [...subtractLines(remote, localRemovals), ...localOnlyLines];

  const isLineRewrittenByBoth =
    subtractLines(localRemovals, remote).length > 0 &&
    localOnlyLines.length > 0 &&
    remoteOnlyLines.length > 0;
  if (!isLineRewrittenByBoth) return mergedLines;
  return [
    ...subtractLines(mergedLines, [...remoteOnlyLines, ...localOnlyLines]),
    '[Conflicting edits: keep the right version]',
    `[${names.remote}’s version]`,
    ...remoteOnlyLines,
    `[${names.local}’s version]`,
    ...localOnlyLines,
    '[End of conflict]',
  ];
}

/** Merges by line. A line that both sides rewrote is kept in both versions, marked with names. */
export function mergeNotes(versions: Versions<string>, names: AuthorNames): string {
  const [localLines, baseLines, remoteLines] = [versions.local, versions.base, versions.remote].map(
    splitLines,
  );
  return diff3Merge(localLines, baseLines, remoteLines)
    .flatMap(({ ok = [], conflict }) =>
      conflict
        ? mergeLines({ base: conflict.o, local: conflict.a, remote: conflict.b }, names)
        : ok,
    )
    .join('\n')
    .trim();
}
