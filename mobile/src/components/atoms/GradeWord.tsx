import { getGradeWord } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { getGradeColors } from '@/theme/colors';
import { COMPACT_MAX_FONT_SCALE, type TextVariant } from '@/theme/typography';
import { Text } from './Text';

interface GradeWordProps {
  grade: number | null;
  isClear?: boolean;
  variant?: TextVariant;
}

export function GradeWord({
  grade,
  isClear,
  variant = 'captionStrong',
}: GradeWordProps): ReactElement {
  return (
    <Text
      variant={variant}
      color={getGradeColors(grade, isClear).word}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {getGradeWord(grade)}
    </Text>
  );
}
