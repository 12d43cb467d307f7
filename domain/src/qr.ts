export type TagKind = 'product' | 'quotation';

export interface Tag {
  kind: TagKind;
  id: string;
}

const PAYLOAD = /^qt:([pq]):([0-9a-f-]{36}):([0-9a-f-]{36})$/;

/** Printed on tags and PDFs that outlive releases: this format never changes. */
export function tagPayload(shopId: string, { kind, id }: Tag): string {
  return `qt:${kind === 'product' ? 'p' : 'q'}:${shopId}:${id}`;
}

/** Null for another shop's tag and for any other code. A USB scanner may type it with Caps Lock on. */
export function readTag(payload: string, shopId: string): Tag | null {
  const [, letter, tagShopId, id] = PAYLOAD.exec(payload.trim().toLowerCase()) ?? [];
  return id && tagShopId === shopId ? { kind: letter === 'p' ? 'product' : 'quotation', id } : null;
}
