import { Ellipse } from 'react-native-svg';

import { artworkColors } from '../../theme';

/** The shadow under a shape, centred in ProductDrawing's view box. */
export function GroundShadow({
  y,
  halfWidth,
}: {
  y: number;
  halfWidth: number;
}) {
  return (
    <Ellipse
      cx={80}
      cy={y}
      rx={halfWidth}
      ry={3.5}
      fill={artworkColors.groundShadow}
    />
  );
}
