import { fromByteArray } from 'base64-js';
import type { AssetBase64 } from './assetBase64.types';

export const assetBase64: AssetBase64 = async (asset) => {
  const reply = await fetch(String(asset));
  if (!reply.ok) throw new Error(`The server did not send ${asset} (${reply.status})`);
  return fromByteArray(new Uint8Array(await reply.arrayBuffer()));
};
