import { toCalendarDate } from '@thrum/core/assessment';
import type { AudioSettings } from '@thrum/core/audio';
import type { Site } from '@thrum/core/records';
import { useState } from 'react';
import { useUpdatePreferencesMutation } from '@/features/settings/preferencesApi';
import type { Preferences } from '@/services/database/preferences';

export interface CaptureSettings extends AudioSettings {
  site: Site;
  lengthSec: number;
}

export interface CaptureSettingsEditor {
  settings: CaptureSettings;
  changeSettings(changes: Partial<CaptureSettings>): void;
  /** Also makes the change the default for later recordings. */
  storeSettings(changes: Partial<AudioSettings>): void;
  /** Also keeps the length for the rest of today's visit. */
  storeLength(lengthSec: number): void;
}

function getStoredSettings(
  { gain, filterMode, noiseCancel, recordingLengthSec, visitLength }: Preferences,
  patientId: string | null,
): Omit<CaptureSettings, 'site'> {
  const isSameVisit =
    visitLength?.patientId === patientId && visitLength.date === toCalendarDate(new Date());
  const lengthSec = isSameVisit ? visitLength.lengthSec : recordingLengthSec;
  return { gain, filterMode, noiseCancel, lengthSec };
}

/** patientId is null when no dog is chosen. */
export function useCaptureSettings(
  preferences: Preferences,
  patientId: string | null,
  overrides: Pick<CaptureSettings, 'site'> & Partial<CaptureSettings>,
): CaptureSettingsEditor {
  const [settings, setSettings] = useState({
    ...getStoredSettings(preferences, patientId),
    ...overrides,
  });
  const [updatePreferences] = useUpdatePreferencesMutation();

  function changeSettings(changes: Partial<CaptureSettings>): void {
    setSettings((currentSettings) => ({ ...currentSettings, ...changes }));
  }

  return {
    settings,
    changeSettings,
    storeSettings(changes) {
      changeSettings(changes);
      void updatePreferences(changes);
    },
    storeLength(lengthSec) {
      changeSettings({ lengthSec });
      if (patientId === null) return;
      const date = toCalendarDate(new Date());
      void updatePreferences({ visitLength: { patientId, date, lengthSec } });
    },
  };
}
