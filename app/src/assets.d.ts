declare module '*.ttf' {
  /** A number on the phone and an address on the web. */
  const asset: number | string;
  export default asset;
}

declare module '*.png' {
  const image: number;
  export default image;
}
