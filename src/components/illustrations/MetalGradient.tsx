import { Defs, LinearGradient, Stop } from 'react-native-svg';

import type { Material } from '../../domain/catalog';
import { artworkColors } from '../../theme';

interface MetalGradientProps {
  id: string;
  material: Material | undefined;
}

export function MetalGradient({ id, material }: MetalGradientProps) {
  const { light, dark } =
    artworkColors.metal[!material || material === 'n/a' ? 'steel' : material];
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={light} />
        <Stop offset="1" stopColor={dark} />
      </LinearGradient>
    </Defs>
  );
}
