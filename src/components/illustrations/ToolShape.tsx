import { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors, useTheme } from '../../theme';
import { GroundShadow } from './GroundShadow';

/** A wheel-weight hammer beside pliers. */
export function ToolShape({ fill }: { fill: string }) {
  const { colors } = useTheme();
  const metal = { fill, stroke: artworkColors.outline };
  const pliersHalf = (
    <G>
      <Path
        d="M-1 -38 C9 -34 12 -22 6 -10 L-6 8 L-12 4 L-3 -14 C2 -22 2 -28 -1 -38 Z"
        {...metal}
      />
      <Path
        d="M-9 6 C-15 16 -15 28 -12 38"
        fill="none"
        stroke={colors.primary}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </G>
  );
  return (
    <G strokeLinejoin="round">
      <GroundShadow y={99} halfWidth={50} />
      <G transform="translate(54 51) rotate(-12)">
        <Rect x={-3} y={-26} width={6} height={34} {...metal} />
        <Rect
          x={-5.5}
          y={2}
          width={11}
          height={40}
          rx={5}
          fill={colors.primary}
        />
        <Rect
          x={-22}
          y={-38}
          width={10}
          height={17}
          rx={3}
          fill={artworkColors.tape}
        />
        <Path
          d="M-14 -37 H8 C16 -37 22 -31 24 -22 C18 -26 13 -27 8 -22 H-14 Z"
          {...metal}
        />
      </G>
      <G transform="translate(108 51) rotate(12)">
        {pliersHalf}
        <G transform="scale(-1 1)">{pliersHalf}</G>
        <Circle cy={-8} r={3} fill={artworkColors.outline} />
      </G>
    </G>
  );
}
