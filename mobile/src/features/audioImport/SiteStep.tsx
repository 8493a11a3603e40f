import { assessSites } from '@thrum/core/assessment';
import type { Visit } from '@thrum/core/records';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/atoms/Button';
import { ListCard } from '@/components/molecules/ListCard';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import type { ConvertedFile } from './saveImportedFile';
import { useSiteChoice } from '../visits/edit/useSiteChoice';
import { formatLength } from '@/formatting/text';
import type { ImportBatch } from '@/services/audioImport/importBatch';
import { useAccount } from '@/store/contexts';
import { FileRow, PlayableFileRow } from './FileRows';
import type { ImportSaver } from './useSaveImport';

interface SiteStepProps {
  header: ReactNode;
  batch: ImportBatch;
  file: ConvertedFile;
  /** Null until a dog is chosen. */
  patientId: string | null;
  /** Undefined for a new visit. */
  visit: Visit | undefined;
  saver: ImportSaver;
  onChooseDog: () => void;
  /** Shown above the file. */
  children: ReactNode;
}

/** Asks for the site of one file. Saving it makes the batch's next file the current one. */
export function SiteStep({
  header,
  batch,
  file,
  patientId,
  visit,
  saver,
  onChooseDog,
  children,
}: SiteStepProps): ReactElement {
  const { importInbox } = useAccount();
  const isSaving = saver.savingBatch !== null;
  // During the save, the visit already holds the file's own recording.
  const [visitBeforeSave, setVisitBeforeSave] = useState(visit);
  const displayedVisit = isSaving ? visitBeforeSave : visit;
  const { site, takeChoice, fields } = useSiteChoice(
    { id: file.id, createdAt: batch.destination.recordedAt, status: 'not_analyzed', grade: null },
    displayedVisit ? assessSites(displayedVisit) : [],
    file.suggestedSite,
  );
  const otherFiles = batch.files.filter(({ id }) => id !== file.id);
  const fileCount = batch.savedCount + batch.files.length;

  // Choosing another dog mounts this step again.
  useEffect(() => {
    if (site !== null) void importInbox.setSuggestedSite(file.id, site);
  }, [importInbox, file.id, site]);

  async function saveFile(): Promise<void> {
    if (site === null) return;
    setVisitBeforeSave(visit);
    const destination = patientId === null ? null : { patientId, visitId: visit?.id };
    await saver.saveFile(batch, file, {
      site,
      destination: destination && { ...destination, takeChoice },
    });
  }

  const saveProps = { disabled: site === null, isLoading: isSaving, onPress: saveFile };
  const footer =
    patientId === null ? (
      <>
        {fileCount === 1 && (
          <Button label="Analyze without a dog" variant="secondary" {...saveProps} />
        )}
        <Button label="Choose the dog" icon="paw-outline" onPress={onChooseDog} />
      </>
    ) : (
      <Button label={site ? `Import as ${site}` : 'Import'} ignoresDoubleTap {...saveProps} />
    );

  return (
    <Screen header={header} footer={footer}>
      {children}
      <Section label={fileCount === 1 ? 'File' : `File ${batch.savedCount + 1} of ${fileCount}`}>
        <ListCard>
          <PlayableFileRow file={file} isRemovable={otherFiles.length > 0} />
        </ListCard>
      </Section>
      {file.state.isTruncated && (
        <Notice
          tone="warning"
          title="This file is cut short"
          message={`Only its first ${formatLength(file.state.durationSec)} can be imported. Export it again to get the rest.`}
        />
      )}
      <Section label="Which site is this?">{fields}</Section>
      {otherFiles.length > 0 && (
        <Section label="Other files">
          <ListCard>
            {otherFiles.map((otherFile) => (
              <FileRow key={otherFile.id} file={otherFile} isRemovable />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
