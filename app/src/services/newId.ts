import uuid from 'react-native-uuid';

/** Good for ids, never for secrets: it draws on Math.random. */
export function newId(): string {
  return uuid.v4();
}
