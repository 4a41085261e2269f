import { HostGrotesk_300Light } from '@expo-google-fonts/host-grotesk/300Light';
import { HostGrotesk_400Regular } from '@expo-google-fonts/host-grotesk/400Regular';
import { HostGrotesk_500Medium } from '@expo-google-fonts/host-grotesk/500Medium';
import { HostGrotesk_600SemiBold } from '@expo-google-fonts/host-grotesk/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';

/** One family per weight, because Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_ASSETS = {
  HostGrotesk_300Light,
  HostGrotesk_400Regular,
  HostGrotesk_500Medium,
  HostGrotesk_600SemiBold,
  JetBrainsMono_500Medium,
};

interface TextMetrics {
  fontFamily: keyof typeof FONT_ASSETS;
  fontSize: number;
  lineHeight: number;
  /** Large variants have a lower scale factor than body text. */
  maxScale?: number;
}

const variants = {
  hero: { fontFamily: 'HostGrotesk_300Light', fontSize: 96, lineHeight: 104, maxScale: 1 },
  display: { fontFamily: 'HostGrotesk_500Medium', fontSize: 34, lineHeight: 40, maxScale: 1.4 },
  title: { fontFamily: 'HostGrotesk_500Medium', fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  heading: { fontFamily: 'HostGrotesk_600SemiBold', fontSize: 17, lineHeight: 22 },
  navigationTitle: {
    fontFamily: 'HostGrotesk_600SemiBold',
    fontSize: 17,
    lineHeight: 22,
    maxScale: 1.5,
  },
  label: { fontFamily: 'HostGrotesk_600SemiBold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'HostGrotesk_400Regular', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'HostGrotesk_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'HostGrotesk_600SemiBold', fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: 'HostGrotesk_400Regular', fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: 'JetBrainsMono_500Medium', fontSize: 13, lineHeight: 21 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof variants;

export const TEXT_VARIANTS: Record<TextVariant, TextMetrics> = variants;
