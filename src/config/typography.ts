import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

// Android selects a loaded font by family name alone, so each weight is its own family.
// fontWeight applies to the system's Chinese and Japanese glyphs, and must stay below 700:
// from there Android replaces Inter with the system font.
const regular = { fontFamily: 'Inter_400Regular', fontWeight: '400' } as const;
const medium = { fontFamily: 'Inter_500Medium', fontWeight: '500' } as const;
const semiBold = { fontFamily: 'Inter_600SemiBold', fontWeight: '600' } as const;

export const typography = {
  screenTitle: { ...semiBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { ...semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { ...semiBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  button: { ...semiBold, fontSize: 17, lineHeight: 22 },
  bodyLarge: { ...regular, fontSize: 17, lineHeight: 24 },
  rowTitle: { ...semiBold, fontSize: 15, lineHeight: 21 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  label: { ...medium, fontSize: 13, lineHeight: 18 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  sectionLabel: { ...semiBold, fontSize: 12, lineHeight: 18 },
  tabLabel: { ...medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** The largest scale at which two characters fit one of seven columns on a 320 pt screen. */
export const MAX_CALENDAR_FONT_SCALE = 1.4;
/** Text over the camera stops growing at this scale, above which it would cover the face. */
export const MAX_CAMERA_FONT_SCALE = 1.35;
