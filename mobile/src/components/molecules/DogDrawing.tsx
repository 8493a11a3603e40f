import { SITES, type Site } from '@thrum/core/records';
import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { DOG_PATHS } from './dogPaths';

type Side = 'left' | 'right';

/** Positions in the view box, measured after mirroring. */
const SITE_POSITIONS: Record<Site, { cx: number; cy: number }> = {
  pulmonic: { cx: 156, cy: 167 },
  aortic: { cx: 168, cy: 142 },
  mitral: { cx: 182, cy: 164 },
  tricuspid: { cx: 232, cy: 164 },
};

function getSide(site: Site | undefined): Side {
  return site === 'tricuspid' ? 'right' : 'left';
}

interface DogDrawingProps {
  /** Turns the dog to this site's side and marks the sites on that side. */
  activeSite?: Site;
  height: number;
}

export function DogDrawing({ activeSite, height }: DogDrawingProps): ReactElement {
  const { colors } = useTheme();
  const side = getSide(activeSite);
  const inactiveSites = SITES.filter((site) => site !== activeSite && getSide(site) === side);

  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 400 280">
      <G transform={side === 'right' ? 'translate(400 0) scale(-1 1)' : 'scale(1 1)'}>
        <Ellipse cx={216} cy={268} rx={144} ry={5} fill={colors.illustrationShade} opacity={0.3} />
        {DOG_PATHS.map(({ name, color, path }) => (
          <Path key={name} d={path} fill={colors[color]} />
        ))}
        <Ellipse cx={69} cy={43.5} rx={3} ry={2.8} fill={colors.brand} />
        {activeSite && <Circle cx={169} cy={156} r={27} fill={colors.accent} opacity={0.14} />}
      </G>
      {activeSite && (
        <G>
          <Circle {...SITE_POSITIONS[activeSite]} r={19} fill={colors.accent} opacity={0.25} />
          {inactiveSites.map((site) => (
            <Circle
              key={site}
              {...SITE_POSITIONS[site]}
              r={6}
              fill={colors.onBrand}
              stroke={colors.accent}
              strokeWidth={2}
            />
          ))}
          <Circle
            {...SITE_POSITIONS[activeSite]}
            r={11}
            fill={colors.accent}
            stroke={colors.onBrand}
            strokeWidth={3.5}
          />
        </G>
      )}
    </Svg>
  );
}
