import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { artworkColors, fonts } from '../../theme';
import { GroundShadow } from './GroundShadow';

interface ClipWeightShapeProps {
  fill: string;
  weightGrams?: number;
  stamp: string;
}

const HEAVIEST_DRAWN_GRAMS = 60;

/** A clip-on weight, longer for a heavier size. */
export function ClipWeightShape({
  fill,
  weightGrams = 28,
  stamp,
}: ClipWeightShapeProps) {
  const sizeRatio = Math.sqrt(Math.min(weightGrams / HEAVIEST_DRAWN_GRAMS, 1));
  const halfWidth = 26 + 48 * sizeRatio;
  const [left, right] = [80 - halfWidth, 80 + halfWidth];
  const endY = 44 + halfWidth * 0.15;
  const outline = [
    `M${left + 3} ${endY} Q80 ${86 - endY} ${right - 3} ${endY}`,
    `Q${right + 4} ${endY + 12} ${right - 6} ${endY + 24}`,
    `Q80 ${114 - endY} ${left + 6} ${endY + 24}`,
    `Q${left - 4} ${endY + 12} ${left + 3} ${endY} Z`,
  ].join(' ');
  return (
    <G>
      <GroundShadow y={90} halfWidth={halfWidth - 2} />
      <G stroke={artworkColors.outline} strokeWidth={1} strokeLinejoin="round">
        <Path d={outline} fill={fill} />
        <Rect
          x={63}
          y={21}
          width={34}
          height={27}
          rx={5}
          fill={artworkColors.clip}
        />
      </G>
      <Circle cx={80} cy={32} r={4} fill={artworkColors.outline} />
      <Text
        x={80}
        y={62.5}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={10}
        fill={artworkColors.stamp}
      >
        {stamp}
      </Text>
    </G>
  );
}
