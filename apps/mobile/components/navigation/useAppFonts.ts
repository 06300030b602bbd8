import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { GLYPH_FONT } from '@/components/ui/Glyph';

/** True once the fonts have loaded or failed; after a failure the system's face stands in. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...GLYPH_FONT });
  return loaded || error !== null;
}
