import inter400 from '../../../../assets/fonts/documents/Inter_400Regular.ttf';
import inter600 from '../../../../assets/fonts/documents/Inter_600SemiBold.ttf';
import inter800 from '../../../../assets/fonts/documents/Inter_800ExtraBold.ttf';
import devanagari400 from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import devanagari700 from '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf';
import bengali400 from '@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf';
import bengali700 from '@expo-google-fonts/noto-sans-bengali/700Bold/NotoSansBengali_700Bold.ttf';
import gurmukhi400 from '@expo-google-fonts/noto-sans-gurmukhi/400Regular/NotoSansGurmukhi_400Regular.ttf';
import gurmukhi700 from '@expo-google-fonts/noto-sans-gurmukhi/700Bold/NotoSansGurmukhi_700Bold.ttf';
import gujarati400 from '@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf';
import gujarati700 from '@expo-google-fonts/noto-sans-gujarati/700Bold/NotoSansGujarati_700Bold.ttf';
import oriya400 from '@expo-google-fonts/noto-sans-oriya/400Regular/NotoSansOriya_400Regular.ttf';
import oriya700 from '@expo-google-fonts/noto-sans-oriya/700Bold/NotoSansOriya_700Bold.ttf';
import tamil400 from '@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf';
import tamil700 from '@expo-google-fonts/noto-sans-tamil/700Bold/NotoSansTamil_700Bold.ttf';
import telugu400 from '@expo-google-fonts/noto-sans-telugu/400Regular/NotoSansTelugu_400Regular.ttf';
import telugu700 from '@expo-google-fonts/noto-sans-telugu/700Bold/NotoSansTelugu_700Bold.ttf';
import kannada400 from '@expo-google-fonts/noto-sans-kannada/400Regular/NotoSansKannada_400Regular.ttf';
import kannada700 from '@expo-google-fonts/noto-sans-kannada/700Bold/NotoSansKannada_700Bold.ttf';
import malayalam400 from '@expo-google-fonts/noto-sans-malayalam/400Regular/NotoSansMalayalam_400Regular.ttf';
import malayalam700 from '@expo-google-fonts/noto-sans-malayalam/700Bold/NotoSansMalayalam_700Bold.ttf';
import type { BundledAsset } from '@/platform/assetBase64.types';
import type { Family } from './metrics';

/** Lightest first, in the order of the widths in metrics.json. */
export const FONT_FILES: Record<Family, BundledAsset[]> = {
  Inter: [inter400, inter600, inter800],
  Devanagari: [devanagari400, devanagari700],
  Bengali: [bengali400, bengali700],
  Gurmukhi: [gurmukhi400, gurmukhi700],
  Gujarati: [gujarati400, gujarati700],
  Oriya: [oriya400, oriya700],
  Tamil: [tamil400, tamil700],
  Telugu: [telugu400, telugu700],
  Kannada: [kannada400, kannada700],
  Malayalam: [malayalam400, malayalam700],
};
