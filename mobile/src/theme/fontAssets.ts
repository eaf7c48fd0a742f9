import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import PretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import PretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import PretendardSemiBold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.sans.regular]: PretendardRegular,
  [FONT_FAMILIES.sans.semibold]: PretendardSemiBold,
  [FONT_FAMILIES.sans.bold]: PretendardBold,
  [FONT_FAMILIES.mono.regular]: JetBrainsMono_400Regular,
  [FONT_FAMILIES.mono.semibold]: JetBrainsMono_600SemiBold,
  [FONT_FAMILIES.mono.bold]: JetBrainsMono_700Bold,
};
