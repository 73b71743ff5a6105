import { Platform, View, type ViewProps } from 'react-native';

/** While covered, its children are out of reach of a screen reader and a keyboard. */
export function Coverable({ covered, ...rest }: ViewProps & { covered: boolean }) {
  const forBrowser = Platform.OS === 'web' && { inert: covered };
  // Without `collapsable`, a phone would move every child to a new parent when this is covered.
  return <View collapsable={false} aria-hidden={covered} {...forBrowser} {...rest} />;
}
