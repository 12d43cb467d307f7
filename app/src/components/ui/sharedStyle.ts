import { StyleSheet, type TextStyle } from 'react-native';

const styles = new Map<string, TextStyle>();

/** For a style that props choose from a few. One made anew on each draw is compiled again by the web, and compared by a phone. */
export function sharedStyle(key: string, style: TextStyle): TextStyle {
  const shared = styles.get(key) ?? StyleSheet.create({ style }).style;
  styles.set(key, shared);
  return shared;
}
