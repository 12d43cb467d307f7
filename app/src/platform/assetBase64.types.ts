/** What importing a font or picture gives: a number on the phone and an address on the web. */
export type BundledAsset = number | string;

export type AssetBase64 = (asset: BundledAsset) => Promise<string>;
