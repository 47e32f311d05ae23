export const colors = {
  backgroundStart: '#0F172A',
  backgroundMiddle: '#15224C',
  backgroundEnd: '#020617',
  card: '#0F172A8C',
  cardBorder: '#67E8F924',
  surface: '#0B1327',
  surfaceHighlight: '#12305A',
  backdrop: '#020617B3',
  input: '#02061780',
  inputBorder: '#FFFFFF14',
  controlBorder: '#FFFFFF24',
  neutralFill: '#FFFFFF0D',
  track: '#FFFFFF38',
  transparent: '#00000000',

  textPrimary: '#F8FAFC',
  textBody: '#CBD5E1',
  textSecondary: '#A3B2C7',
  textOnAccent: '#04121F',

  accent: '#67E8F9',
  accentDeep: '#0891B2',
  accentFill: '#22D3EE24',
  accentBorder: '#67E8F952',
  jade: '#5EEAD4',
  jadeFill: '#5EEAD424',
  jadeBorder: '#5EEAD43D',
  amber: '#FCD34D',
  amberFill: '#FCD34D1A',
  amberBorder: '#FCD34D47',
  rose: '#FB7185',
  roseFill: '#FB71851F',
  roseBorder: '#FB718547',
  destructive: '#BE123C',
} as const;

export type ColorName = keyof typeof colors;

/** Accent marks actions; jade, acupoints and success; amber, paid features and cautions. */
export const tones = {
  accent: { backgroundColor: colors.accentFill, borderColor: colors.accentBorder },
  jade: { backgroundColor: colors.jadeFill, borderColor: colors.jadeBorder },
  amber: { backgroundColor: colors.amberFill, borderColor: colors.amberBorder },
  rose: { backgroundColor: colors.roseFill, borderColor: colors.roseBorder },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 } as const;

export const radii = { tile: 14, input: 16, button: 18, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 54 } as const;
