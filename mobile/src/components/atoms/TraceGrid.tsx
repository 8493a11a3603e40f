import { Group, Rect } from '@shopify/react-native-skia';
import type { Size } from '@thrum/core/waveform';
import type { ReactElement } from 'react';
import type { Colors } from '@/theme/colors';
import { sizes } from '@/theme/layout';

const CELLS_PER_MAJOR_LINE = sizes.gridMajor / sizes.gridMinor;
const MINOR_LINE_WIDTH = 0.5;

interface TraceGridProps extends Size {
  cellSize: number;
  colors: Colors;
}

/** Chart paper for a Skia canvas. The rows are symmetric about the vertical center. */
export function TraceGrid({ width, height, cellSize, colors }: TraceGridProps): ReactElement {
  const firstRowY = (height / 2) % cellSize;
  return (
    <Group color={colors.gridMinor}>
      {Array.from({ length: Math.ceil((height - firstRowY) / cellSize) }, (_, row) => (
        <Rect
          key={row}
          x={0}
          y={firstRowY + row * cellSize}
          width={width}
          height={MINOR_LINE_WIDTH}
        />
      ))}
      {Array.from({ length: Math.ceil(width / cellSize) }, (_, column) => {
        const isMajor = column % CELLS_PER_MAJOR_LINE === 0;
        const lineWidth = isMajor ? 1 : MINOR_LINE_WIDTH;
        return (
          <Rect
            key={column}
            x={column * cellSize - lineWidth}
            y={0}
            width={lineWidth}
            height={height}
            color={isMajor ? colors.gridMajor : colors.gridMinor}
          />
        );
      })}
    </Group>
  );
}
