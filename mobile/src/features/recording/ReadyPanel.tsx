import { FILTER_MODE_LABELS } from '@thrum/core/clinical';
import { filterModeSchema, type Site } from '@thrum/core/records';
import type { ReactElement, ReactNode } from 'react';
import { GainRow } from '@/components/molecules/GainRow';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SiteTiles } from '@/components/molecules/SiteTiles';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { SiteGuide } from './SiteGuide';
import type { CaptureSettingsEditor } from './useCaptureSettings';

interface ReadyPanelProps {
  editor: CaptureSettingsEditor;
  recordedSites: readonly Site[];
  /** The live trace, or what replaces it. */
  children: ReactNode;
}

export function ReadyPanel({ editor, recordedSites, children }: ReadyPanelProps): ReactElement {
  const { settings, changeSettings, storeSettings } = editor;
  return (
    <>
      <SiteTiles
        value={settings.site}
        recordedSites={recordedSites}
        onChange={(site) => changeSettings({ site })}
      />
      <SiteGuide site={settings.site} />
      {children}
      <ListCard>
        <GainRow
          value={settings.gain}
          onChange={(gain) => changeSettings({ gain })}
          onChangeEnd={(gain) => storeSettings({ gain })}
        />
        <ListRow
          title="Filter"
          trailing={
            <SegmentedControl
              label="Filter"
              size="inline"
              options={filterModeSchema.options}
              optionLabels={FILTER_MODE_LABELS}
              value={settings.filterMode}
              onChange={(filterMode) => storeSettings({ filterMode })}
            />
          }
        />
        <SwitchRow
          label="Noise cancellation"
          size="regular"
          value={settings.noiseCancel}
          onChange={(noiseCancel) => storeSettings({ noiseCancel })}
        />
      </ListCard>
    </>
  );
}
