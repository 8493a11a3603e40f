import { SITE_LABELS } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { SiteTiles } from '@/components/molecules/SiteTiles';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { formatLength, joinDetails } from '@/formatting/text';
import type { CaptureSettingsEditor } from './useCaptureSettings';
import type { ImportControls } from './useImport';

interface ImportSheetProps {
  controls: ImportControls;
  editor: CaptureSettingsEditor;
}

/** Asks for the site of a picked file, or shows why the file was refused. */
export function ImportSheet({ controls, editor }: ImportSheetProps): ReactElement | null {
  const { state, isPicking, pickFile, importFile, cancelImport } = controls;
  const { settings, changeSettings } = editor;
  if (state.status === 'idle') return null;

  if (state.status === 'refused') {
    return (
      <BottomSheet
        onClose={cancelImport}
        title="Can’t import this file"
        footer={<Button label="Choose another file" isLoading={isPicking} onPress={pickFile} />}
      >
        <Notice tone="danger" message={state.message} />
      </BottomSheet>
    );
  }

  const { file, durationSec, progress } = state;
  const label =
    progress === null
      ? `Import as ${SITE_LABELS[settings.site].toLowerCase()}`
      : `Importing… ${Math.round(100 * progress)}%`;
  return (
    <BottomSheet
      onClose={cancelImport}
      title="Which site is this?"
      subtitle={joinDetails([file.name, formatLength(durationSec)])}
      footer={
        <Button label={label} isLoading={progress !== null} onPress={() => importFile(settings)} />
      }
    >
      <SiteTiles
        value={settings.site}
        onChange={(site) => progress === null && changeSettings({ site })}
      />
    </BottomSheet>
  );
}
