import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansGeorgian_400Regular } from '@expo-google-fonts/noto-sans-georgian/400Regular';
import { NotoSansGeorgian_600SemiBold } from '@expo-google-fonts/noto-sans-georgian/600SemiBold';
import { NotoSansGeorgian_700Bold } from '@expo-google-fonts/noto-sans-georgian/700Bold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansGeorgian_400Regular,
  NotoSansGeorgian_600SemiBold,
  NotoSansGeorgian_700Bold,
  Vazirmatn_400Regular,
  Vazirmatn_600SemiBold,
  Vazirmatn_700Bold,
};

const TYPEFACES = {
  latin: { family: 'Inter', lineHeightRatio: 1.35 },
  arabic: { family: 'Vazirmatn', lineHeightRatio: 1.55 },
  georgian: { family: 'NotoSansGeorgian', lineHeightRatio: 1.4 },
};

const WEIGHT_SUFFIXES = { regular: '400Regular', semibold: '600SemiBold', bold: '700Bold' };

/** A phone has no font fallback list, so each script and weight is a font family of its own. */
export function getFontStyle({ script, weight, fontSize }) {
  const { family, lineHeightRatio } = TYPEFACES[script];
  return {
    fontFamily: `${family}_${WEIGHT_SUFFIXES[weight]}`,
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}
