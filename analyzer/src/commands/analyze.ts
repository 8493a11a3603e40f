import { parseArgs } from 'node:util';
import type { AnalysisResponse } from '@thrum/core/api';
import {
  DISCLAIMER,
  ETIOLOGY_LABELS,
  formatConfidence,
  RHYTHM_LABELS,
  UNREADABLE_REASON_LABELS,
  VALIDATION_NOTE,
} from '@thrum/core/clinical';
import { analysisInputsSchema, siteSchema } from '@thrum/core/records';
import { createAnalyzerPool } from '../pool/analyzerPool';
import { readAudioFile } from '../readWavFile';
import { resolveArgumentPath, runCommand } from './commandLine';

const ASSUMED_DOG = 'an adult dog of up to 20 kg with no heart failure';

const USAGE = `Usage: npm run analyze -- [--site SITE] [--json] FILE...

Grades the murmur in each WAV, M4A, MP3, FLAC, Ogg or AIFF file of 5 to 120 seconds.
Cause and stage assume ${ASSUMED_DOG}.

  --site SITE  ${siteSchema.options.join(', ')}; the default is mitral
  --json       Prints one JSON object a line

The exit code is 1 when a file is refused, and 2 for a wrong argument.`;

type FileResult = AnalysisResponse | { status: 'error'; message: string };

function describeResult(result: FileResult): string {
  if (result.status === 'error') {
    return `error: ${result.message}`;
  }
  if (result.status === 'unreadable') {
    return `unreadable: ${UNREADABLE_REASON_LABELS[result.unreadableReason ?? 'no_heartbeat']}`;
  }
  const findings = result.murmurPresent
    ? [
        `grade ${result.levineGrade}/6 ${result.murmurTiming} murmur`,
        `cause: ${ETIOLOGY_LABELS[result.etiology].toLowerCase()}`,
        `${result.acvimStage === 'indeterminate' ? '' : 'probable '}stage ${result.acvimStage}`,
      ]
    : ['grade 0/6', 'no murmur'];
  const rhythm = `rhythm: ${RHYTHM_LABELS[result.rhythm ?? 'undetermined'].toLowerCase()}`;
  const confidence = `confidence ${formatConfidence(result.confidence)}`;
  return [...findings, `${result.heartRateBpm} bpm`, rhythm, confidence].join(', ');
}

function describeTruncation(result: FileResult): string {
  return 'isTruncated' in result ? ' (the file is cut short; this is the part that remains)' : '';
}

await runCommand(USAGE, async () => {
  const { values, positionals: filePaths } = parseArgs({
    options: { site: { type: 'string', default: 'mitral' }, json: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (filePaths.length === 0) {
    throw new Error(USAGE);
  }
  const { data: inputs } = analysisInputsSchema.safeParse({
    site: values.site.trim().toLowerCase(),
    noiseCancel: true,
  });
  if (inputs === undefined) {
    throw new Error(
      `--site must be one of ${siteSchema.options.join(', ')}, received ${values.site}`,
    );
  }

  const analyzer = createAnalyzerPool(1);
  for (const filePath of filePaths) {
    const result = await readAudioFile(resolveArgumentPath(filePath))
      .then((fileBytes) => analyzer.analyzeAudio(fileBytes, inputs))
      .catch(({ message }: Error): FileResult => ({ status: 'error', message }));
    if (result.status === 'error') {
      process.exitCode = 1;
    }
    console.log(
      values.json
        ? JSON.stringify({ filePath, ...result })
        : `${filePath}: ${describeResult(result)}${describeTruncation(result)}`,
    );
  }
  await analyzer.close?.();
  if (!values.json) {
    console.log(`\n${DISCLAIMER} ${VALIDATION_NOTE}`);
    console.log(`They assume the ${inputs.site} site, and ${ASSUMED_DOG}.`);
  }
});
