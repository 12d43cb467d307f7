declare module '*.ttf' {
  /** A number on the phone and an address on the web. */
  const asset: number | string;
  export default asset;
}

declare module '*.png' {
  const image: number;
  export default image;
}

declare module '*.wasm' {
  /** Web only. */
  const address: string;
  export default address;
}
