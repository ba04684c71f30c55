import Svg, { Path, Rect } from 'react-native-svg';

import { artworkColors, useTheme } from '../../theme';

/** A rim flange in section with a clip on it. It depicts no particular style. */
export function ClipProfileDrawing({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Path
        d="M8 62 H24 Q31 62 31 55 V31 Q31 21 39 21 Q47 21 47 29"
        fill="none"
        stroke={artworkColors.flange}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M23.5 36 V28 Q23.5 12.5 39 12.5 Q55 12.5 55 28 V36"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect x={43} y={35} width={19} height={23} rx={7} fill={colors.primary} />
    </Svg>
  );
}
