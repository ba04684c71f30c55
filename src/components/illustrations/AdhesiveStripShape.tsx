import { G, Rect, Text } from 'react-native-svg';

import { artworkColors, fonts } from '../../theme';
import { GroundShadow } from './GroundShadow';

interface AdhesiveStripShapeProps {
  fill: string;
  segmentGrams?: number;
  stamp: string;
}

const STRIP_WIDTH = 126;

/** A strip of adhesive segments: fewer and wider ones for a heavier size. */
export function AdhesiveStripShape({
  fill,
  segmentGrams = 7,
  stamp,
}: AdhesiveStripShapeProps) {
  const segmentCount = segmentGrams < 6 ? 6 : segmentGrams < 12 ? 5 : 4;
  const pitch = STRIP_WIDTH / segmentCount;
  return (
    <G>
      <GroundShadow y={94} halfWidth={58} />
      <G transform="rotate(-12 80 52)">
        <Rect
          x={11}
          y={35}
          width={STRIP_WIDTH + 12}
          height={38}
          rx={4}
          fill={artworkColors.tape}
          stroke={artworkColors.tapeEdge}
        />
        {Array.from({ length: segmentCount }, (_, index) => (
          <G key={index} transform={`translate(${17 + index * pitch} 31)`}>
            <Rect
              x={0.75}
              width={pitch - 1.5}
              height={36}
              rx={3}
              fill={fill}
              stroke={artworkColors.outline}
            />
            <Text
              x={pitch / 2}
              y={21}
              textAnchor="middle"
              fontFamily={fonts.bold}
              fontSize={8.5}
              fill={artworkColors.stamp}
            >
              {stamp}
            </Text>
          </G>
        ))}
      </G>
    </G>
  );
}
