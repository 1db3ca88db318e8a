// A package's root module would add all of its weights to the bundle.
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { loadAsync } from 'expo-font';

/** Never rejects: text is rendered in the system font if loading fails. */
export function loadFonts(): Promise<void> {
  const fonts = { BricolageGrotesque_600SemiBold, Figtree_400Regular, Figtree_600SemiBold };
  return loadAsync(fonts).catch(console.warn);
}
