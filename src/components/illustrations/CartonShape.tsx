import { G, Path, Rect } from 'react-native-svg';

import { artworkColors, useTheme } from '../../theme';
import { GroundShadow } from './GroundShadow';

/** A labelled carton, for parts that are neither weights nor tools. */
export function CartonShape() {
  const { colors } = useTheme();
  return (
    <G>
      <GroundShadow y={96} halfWidth={50} />
      <Path d="M38 38 L52 20 H108 L122 38 Z" fill={artworkColors.cartonShade} />
      <Rect
        x={38}
        y={38}
        width={84}
        height={52}
        rx={2}
        fill={artworkColors.carton}
      />
      <Path d="M75 20 H85 L87 38 V50 H73 V38 Z" fill={colors.primary} />
      <Rect
        x={46}
        y={62}
        width={34}
        height={20}
        rx={2}
        fill={artworkColors.paper}
      />
      <Path
        d="M50 72 H76"
        stroke={artworkColors.stamp}
        strokeWidth={12}
        strokeDasharray="2 1 1 2 3 1 1 1"
      />
    </G>
  );
}
