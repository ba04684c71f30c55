import Svg, { Circle, G, Path } from 'react-native-svg';

const spokeAngles = [0, 72, 144, 216, 288];

/** A five-spoke wheel: the logo mark and the vehicle artwork. */
export function WheelDrawing({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <G fill="none" stroke={color} strokeLinecap="round">
        <Circle r={45} strokeWidth={9} />
        <Circle r={36} strokeWidth={2} />
        <Circle r={8} strokeWidth={4} />
        {spokeAngles.map(angle => (
          <Path
            key={angle}
            d="M-2.5 -9 L-7 -35 M2.5 -9 L7 -35"
            strokeWidth={3.5}
            transform={`rotate(${angle})`}
          />
        ))}
      </G>
    </Svg>
  );
}
