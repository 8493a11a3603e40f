import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { formatCount } from '@/formatting/text';
import { useStackNavigation } from '@/navigation/routes';
import { describeWaitingFiles } from './importLabels';
import { useImportBatches } from './useImportInbox';

/** Shown until every picked or shared file is saved or discarded. */
export function WaitingImportsNotice(): ReactElement | null {
  const navigation = useStackNavigation();
  const batches = useImportBatches();
  if (batches.length === 0) return null;

  const files = batches.flatMap((batch) => batch.files);
  const nextBatch =
    batches.find((batch) => batch.files.some(({ state }) => state.status === 'converted')) ??
    batches[0];
  return (
    <Notice
      tone="warning"
      icon="download-outline"
      title={`${formatCount(files.length, 'audio file')} not imported`}
      message={describeWaitingFiles(files)}
      action={{
        label: 'Open',
        onPress: () => navigation.navigate('AudioImport', { batchId: nextBatch.id }),
      }}
    />
  );
}
