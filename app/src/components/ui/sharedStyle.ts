import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const styles = new Map<string, TextStyle | ViewStyle>();

/** For a style that props choose from a few. One made anew on each draw is compiled again by the web, and compared by a phone. */
export function sharedStyle<S extends TextStyle | ViewStyle>(key: string, style: S): S {
  const shared = styles.get(key) ?? StyleSheet.create({ style }).style;
  styles.set(key, shared);
  return shared as S;
}
