import {
  DatabaseDamagedError,
  RecordingLimitError,
  StorageFullError,
} from '@/services/database/errors';
import { describeSaveError } from './api';

describe('describeSaveError', () => {
  it.each([
    [new RecordingLimitError('visit-1'), 'at most 200 recordings'],
    [new DatabaseDamagedError(null), 'open it again to repair it'],
    [new StorageFullError(null), 'storage is full'],
    [new Error('visit-1 is invalid'), 'Nothing was changed'],
  ])('names the cause of %s', (error, expectedText) => {
    expect(describeSaveError(error)).toContain(expectedText);
  });
});
