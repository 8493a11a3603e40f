import { miniSerializeError } from '@reduxjs/toolkit';

/** Returns the text for users after a repository write failed. */
export function describeSaveError(error: unknown): string {
  switch (miniSerializeError(error).name) {
    case 'StorageFullError':
      return 'This phone’s storage is full. Free some space, then try again.';
    case 'RecordNotFoundError':
      return 'This record was deleted on another phone.';
    case 'VisitChangedError':
      return 'This visit has just changed. Check it, then try again.';
    default:
      return 'Couldn’t save. Nothing was changed; please try again.';
  }
}
