import type { ColorName } from '../../theme';
import type { IconName } from './Icon';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'error';

export const tones: Record<
  Tone,
  { foreground: ColorName; background: ColorName; icon: IconName }
> = {
  neutral: {
    foreground: 'textMuted',
    background: 'track',
    icon: 'information-outline',
  },
  brand: {
    foreground: 'primaryText',
    background: 'primarySubtle',
    icon: 'information-outline',
  },
  success: {
    foreground: 'success',
    background: 'successSubtle',
    icon: 'check',
  },
  warning: {
    foreground: 'warning',
    background: 'warningSubtle',
    icon: 'alert-outline',
  },
  error: {
    foreground: 'primaryText',
    background: 'primarySubtle',
    icon: 'alert-circle-outline',
  },
};
