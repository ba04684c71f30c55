export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 8, card: 12, tile: 16, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 48,
  field: 56,
  header: 52,
  thumbnail: 56,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
};

export const durations = {
  transition: 220,
  toast: 3500,
  toastWithAction: 7000,
};

export const pressedOpacity = 0.7;
