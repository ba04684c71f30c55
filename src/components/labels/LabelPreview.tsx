import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { LABEL_SIZE, layOutLabel, type BinLabel } from '../../domain/binLabel';
import { artworkColors, createThemedStyles, fonts, radius } from '../../theme';

export function LabelPreview({ label }: { label: BinLabel }) {
  const styles = useStyles();
  const { partNumber, name } = label.product;
  const { lines, barsPath } = layOutLabel(label);
  return (
    <View
      accessible
      role="img"
      aria-label={`${partNumber}, ${name}`}
      style={styles.label}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${LABEL_SIZE.width} ${LABEL_SIZE.height}`}
      >
        <Path d={barsPath} fill={artworkColors.print} />
        {lines.map(({ text, baseline, fontSize, isBold }) => (
          <Text
            key={baseline}
            x={LABEL_SIZE.width / 2}
            y={baseline}
            textAnchor="middle"
            fontFamily={isBold ? fonts.bold : fonts.regular}
            fontSize={fontSize}
            fill={artworkColors.print}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  label: {
    aspectRatio: LABEL_SIZE.width / LABEL_SIZE.height,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: artworkColors.paper,
  },
}));
