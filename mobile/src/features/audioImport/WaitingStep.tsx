import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/atoms/Button';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { ListCard } from '@/components/molecules/ListCard';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useImportAction } from './useImportInbox';
import { useStackNavigation } from '@/navigation/routes';
import { isAwaitingConversion, type ImportBatch } from '@/services/audioImport/importBatch';
import { useAccount } from '@/store/contexts';
import { FileRow } from './FileRows';
import { useOpenVisit } from './useSaveImport';

interface WaitingStepProps {
  header: ReactNode;
  batch: ImportBatch;
  /** Shown above the files while one can still be imported. */
  children: ReactNode;
}

/** Lists a batch that has no file to save yet. Leaving it drops the refusals that it showed. */
export function WaitingStep({ header, batch, children }: WaitingStepProps): ReactElement {
  const navigation = useStackNavigation();
  const openVisit = useOpenVisit();
  const { importInbox } = useAccount();
  const { files, destination, savedCount } = batch;
  const importAction = useImportAction({
    ...destination,
    site: files[0].suggestedSite ?? undefined,
  });
  const isRefused = !files.some(isAwaitingConversion);
  const isDeferred = files.some(({ state }) => state.status === 'deferred');

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        void importInbox.removeFiles(files.filter((file) => !isAwaitingConversion(file)));
      }),
    [navigation, importInbox, files],
  );

  function leaveScreen(): void {
    const { visitId } = destination;
    if (savedCount > 0 && visitId !== null) openVisit(visitId);
    else navigation.goBack();
  }

  const footer = (
    <ButtonRow>
      {isDeferred && (
        <Button
          label="Try again"
          variant="secondary"
          size="large"
          onPress={() => importInbox.convertFiles()}
        />
      )}
      {isRefused && savedCount === 0 ? (
        <Button label="Choose another file" {...importAction} />
      ) : (
        <Button
          label={isRefused ? 'Done' : 'Finish later'}
          ignoresDoubleTap
          onPress={leaveScreen}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      {!isRefused && children}
      <Section label={isRefused ? 'Can’t be imported' : 'Not ready yet'}>
        <ListCard>
          {files.map((file) => (
            <FileRow key={file.id} file={file} isRemovable={files.length > 1} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
