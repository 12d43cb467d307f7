import { documentSearchText } from '@quotation/domain/search';

/** The text is indexed, and PostgreSQL refuses an index entry past 2,704 bytes. Only a name of ligatures comes near. */
const INDEXED_CHARACTERS = 750;

export function indexedSearchText(...subject: Parameters<typeof documentSearchText>): string {
  return documentSearchText(...subject).slice(0, INDEXED_CHARACTERS);
}
