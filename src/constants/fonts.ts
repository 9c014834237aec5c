import Ionicons from '@expo/vector-icons/Ionicons';
import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import { ScheherazadeNew_600SemiBold } from '@expo-google-fonts/scheherazade-new/600SemiBold';

/** One family per weight, because `fontWeight` does not select a custom font on Android. */
const TEXT_FONTS = {
  AmiriQuran_400Regular,
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Lora_600SemiBold,
  ScheherazadeNew_400Regular,
  ScheherazadeNew_600SemiBold,
};

export type FontFamily = keyof typeof TEXT_FONTS;

export const FONT_ASSETS = { ...TEXT_FONTS, ...Ionicons.font };
