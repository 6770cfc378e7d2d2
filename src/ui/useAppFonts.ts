// Each weight comes by its own path, because a package's root would ship every file in it.
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

import { fonts } from '@/theme';

/** True once the fonts have loaded or failed to: the records matter more than the typeface. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.title]: BricolageGrotesque_700Bold,
    [fonts.text]: NunitoSans_400Regular,
    [fonts.strong]: NunitoSans_800ExtraBold,
    [fonts.figure]: SpaceGrotesk_700Bold,
    ...Feather.font,
  });
  return isLoaded || error !== null;
}
