import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_500Medium } from '@expo-google-fonts/anuphan/500Medium';
import { Anuphan_600SemiBold } from '@expo-google-fonts/anuphan/600SemiBold';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold';
import { fontFamilies } from '@sft/tokens';

export const fontFiles = {
  [fontFamilies.body]: Anuphan_400Regular,
  [fontFamilies['body-medium']]: Anuphan_500Medium,
  [fontFamilies['body-strong']]: Anuphan_600SemiBold,
  [fontFamilies.figure]: GeistMono_500Medium,
  [fontFamilies['figure-strong']]: GeistMono_600SemiBold,
};
