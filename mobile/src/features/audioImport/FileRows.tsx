import { decodeWav } from '@thrum/core/audio';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { PlayButton } from '@/components/atoms/PlayButton';
import { Spinner } from '@/components/atoms/Spinner';
import { ListRow } from '@/components/molecules/ListRow';
import { describeFileState } from './importLabels';
import type { ConvertedFile } from './saveImportedFile';
import { useAudioPlayback } from '../playback/usePlayback';
import { getImportFilePath, type ImportFile } from '@/services/audioImport/importBatch';
import { useAccount } from '@/store/contexts';

const STATUS_ICONS = {
  converted: <Icon name="musical-note-outline" color="accent" />,
  deferred: <Icon name="cloud-offline-outline" color="warningText" />,
  refused: <Icon name="alert-circle" color="danger" />,
  queued: <Spinner />,
};

function RemoveButton({ file }: { file: ImportFile }): ReactElement {
  const { importInbox } = useAccount();
  return (
    <IconButton
      icon="close"
      label={`Leave out ${file.name}`}
      color="textSecondary"
      onPress={() => importInbox.removeFiles([file])}
    />
  );
}

interface FileRowProps<TFile> {
  file: TFile;
  isRemovable: boolean;
}

export function FileRow({ file, isRemovable }: FileRowProps<ImportFile>): ReactElement {
  const { importInbox } = useAccount();
  const progress = useSyncExternalStore(importInbox.subscribe, () =>
    importInbox.getProgress(file.id),
  );
  return (
    <ListRow
      leading={STATUS_ICONS[progress === null ? file.state.status : 'queued']}
      title={file.name}
      subtitle={describeFileState(file.state, progress)}
      trailing={isRemovable && <RemoveButton file={file} />}
    />
  );
}

export function PlayableFileRow({ file, isRemovable }: FileRowProps<ConvertedFile>): ReactElement {
  const { files } = useAccount();
  const { isPlaying, isLoading, togglePlayback } = useAudioPlayback({
    ...file.state,
    loadAudio: async () => decodeWav(await files.readBytes(getImportFilePath(file.id))),
  });
  return (
    <ListRow
      leading={
        <PlayButton
          label={file.name}
          variant="tinted"
          isPlaying={isPlaying}
          isLoading={isLoading}
          onPress={togglePlayback}
        />
      }
      title={file.name}
      subtitle={describeFileState(file.state, null)}
      trailing={isRemovable && <RemoveButton file={file} />}
    />
  );
}
