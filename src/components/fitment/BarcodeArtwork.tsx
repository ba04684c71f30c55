import Svg, { G, Rect } from 'react-native-svg';

/** Bars and spaces alternate, starting with a bar. */
const elementWidths = [
  5, 3, 2, 3, 7, 3, 2, 5, 4, 3, 2, 3, 8, 4, 2, 3, 5, 5, 2, 3, 6, 3, 2, 4, 7,
];
const bars = elementWidths
  .map((width, index) => ({
    width,
    x: elementWidths.slice(0, index).reduce((sum, value) => sum + value, 0),
  }))
  .filter((_, index) => index % 2 === 0);

export function BarcodeArtwork({
  size,
  color,
}: {
  size: number;
  color: string;
}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill={color} transform="rotate(-10 50 50)">
        {bars.map(({ x, width }) => (
          <Rect key={x} x={x + 6} y={20} width={width} height={70} />
        ))}
      </G>
    </Svg>
  );
}
