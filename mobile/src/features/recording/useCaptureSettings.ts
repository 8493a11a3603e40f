import type { AudioSettings } from '@thrum/core/audio';
import type { Site } from '@thrum/core/records';
import { useState } from 'react';
import { useUpdatePreferencesMutation } from '@/features/settings/preferencesApi';

export interface CaptureSettings extends AudioSettings {
  site: Site;
  lengthSec: number;
}

export interface CaptureSettingsEditor {
  settings: CaptureSettings;
  changeSettings(changes: Partial<CaptureSettings>): void;
  /** Also makes the change the default for later recordings. */
  storeSettings(changes: Partial<AudioSettings>): void;
}

export function useCaptureSettings(initialSettings: CaptureSettings): CaptureSettingsEditor {
  const [settings, setSettings] = useState(initialSettings);
  const [updatePreferences] = useUpdatePreferencesMutation();

  function changeSettings(changes: Partial<CaptureSettings>): void {
    setSettings((current) => ({ ...current, ...changes }));
  }

  function storeSettings(changes: Partial<AudioSettings>): void {
    changeSettings(changes);
    void updatePreferences(changes);
  }

  return { settings, changeSettings, storeSettings };
}
