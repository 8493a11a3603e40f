import { logger } from 'react-native-logs';
import { ListenerSet } from '../ListenerSet';
import { describeError } from './describeError';

export const MAX_LOG_LINE_COUNT = 500;

/** Numbers, flags and enum values. Never text that a user typed, nor a device's or file's name. */
type LogDetails = Record<string, string | number | boolean | null>;

const logLines: string[] = [];
const listeners = new ListenerSet();
let lastEntry = '';

const log = logger.createLogger({
  dateFormat: 'iso',
  transport: ({ msg, rawMsg }) => {
    // A failure that repeats with every poll would otherwise evict all earlier lines.
    if (String(rawMsg) === lastEntry) return;
    lastEntry = String(rawMsg);
    logLines.push(msg.trim());
    if (logLines.length > MAX_LOG_LINE_COUNT) logLines.shift();
    listeners.notifyAll();
  },
});

/** event is a fixed phrase, such as "capture started". */
export function logEvent(event: string, details: LogDetails = {}): void {
  const fields = Object.entries(details).map(([name, value]) => `${name}=${value}`);
  log.info([event, ...fields].join(' '));
}

/** operation is a fixed phrase, such as "start capture". */
export function logError(operation: string, error: unknown): void {
  log.error(`${operation}: ${describeError(error)}`);
}

/** Returns the newest MAX_LOG_LINE_COUNT lines since launch, oldest first. */
export function getLogLines(): readonly string[] {
  return logLines;
}

export const subscribeToLog = listeners.subscribe;
