import type { ExamFindings } from '@thrum/core/records';
import { joinParts, listFindingAnswers, NOT_ASSESSED } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/molecules/ListRow';

function formatAnswer(label: string, answer: string): string {
  if (answer === 'Yes') return label;
  return answer === 'No' ? `No ${label.toLowerCase()}` : `${label}: ${answer.toLowerCase()}`;
}

function describeFindings(findings: ExamFindings): string {
  const answers = listFindingAnswers(findings);
  const answerTexts = answers
    .filter(([, answer]) => answer !== NOT_ASSESSED)
    .map(([label, answer]) => formatAnswer(label, answer));
  const missingCount = answers.length - answerTexts.length;
  if (answerTexts.length === 0) return NOT_ASSESSED;
  return joinParts([...answerTexts, missingCount > 0 && `${missingCount} not assessed`]);
}

interface FindingsRowProps {
  findings: ExamFindings;
  onPress: () => unknown;
}

/** A list row that summarizes a visit's exam findings. */
export function FindingsRow({ findings, onPress }: FindingsRowProps): ReactElement {
  return (
    <ListRow
      icon="clipboard-outline"
      title="Exam findings"
      subtitle={describeFindings(findings)}
      onPress={onPress}
    />
  );
}
