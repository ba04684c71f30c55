const brandColors = {
  primary: '#d92d31',
  primaryPressed: '#bb282b',
  onPrimary: '#ffffff',
  /** Near-black in both themes: the VIN card and the scanner. */
  ink: '#161a1d',
  inkRaised: '#2d343a',
  onInkMuted: '#c9ced6',
  /** Faint artwork and pressed states on a red or ink background. */
  onPrimaryFaint: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(10, 12, 14, 0.55)',
  shadow: 'rgba(10, 12, 14, 0.22)',
  transparent: 'transparent',
};

export const lightColors = {
  ...brandColors,
  primaryText: '#bb282b',
  primarySubtle: '#fff5f5',
  primaryBadge: '#fde3e3',
  text: '#161a1d',
  textMuted: '#5f6673',
  textDisabled: '#8d95a3',
  background: '#ffffff',
  surface: '#f5f5f5',
  /** Sheets, dialogs and toasts. */
  overlay: '#ffffff',
  /** The pad pill, which must stand out from the cards under it. */
  pill: brandColors.ink,
  border: '#e5e7eb',
  /** The outline of a chip. */
  borderMedium: '#cdd2db',
  /** The outline of a field. */
  borderStrong: '#8d95a3',
  tabBar: '#e8ebf2',
  /** Segmented controls, skeletons, disabled buttons and pressed rows. */
  track: '#eceef3',
  vehicleGradientStart: '#f9fafc',
  vehicleGradientEnd: '#e1e5ed',
  success: '#15803d',
  successSubtle: '#f0fdf4',
  warning: '#92400e',
  warningSubtle: '#fffbeb',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  primaryText: '#ff8a8c',
  primarySubtle: '#34191b',
  primaryBadge: '#4a2023',
  text: '#f5f3f4',
  textMuted: '#a3abb8',
  textDisabled: '#6f7885',
  background: '#111417',
  surface: '#1d2226',
  overlay: '#1d2226',
  pill: '#3b434d',
  border: '#313840',
  borderMedium: '#48515c',
  borderStrong: '#6f7885',
  tabBar: '#1d2226',
  track: '#2a3037',
  vehicleGradientStart: '#2a3037',
  vehicleGradientEnd: '#1d2226',
  success: '#6ee7a0',
  successSubtle: '#12291c',
  warning: '#fcd34d',
  warningSubtle: '#33270e',
};

export const gradients = {
  brand: ['#e5383b', '#bb282b'],
  ink: [brandColors.inkRaised, brandColors.ink],
} as const;

/** Product drawings keep the colours of their materials in both themes. */
export const artworkColors = {
  metal: {
    zinc: { light: '#e3e8ef', dark: '#97a1b1' },
    steel: { light: '#cdd5df', dark: '#7c8899' },
    lead: { light: '#b4b8bf', dark: '#767b85' },
  },
  clip: '#c9d0da',
  outline: '#6b7686',
  stamp: '#2f3845',
  tape: '#3d8bd4',
  tapeEdge: '#2a6aa8',
  carton: '#d9b384',
  cartonShade: '#bf9664',
  paper: '#ffffff',
  print: '#000000',
  flange: '#9aa3b5',
  groundShadow: 'rgba(10, 12, 14, 0.09)',
};
