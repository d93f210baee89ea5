import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES[500]]: Manrope_500Medium,
  [FONT_FAMILIES[700]]: Manrope_700Bold,
  [FONT_FAMILIES[800]]: Manrope_800ExtraBold,
  Ionicons,
};
