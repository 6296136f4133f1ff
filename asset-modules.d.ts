// Metro replaces each asset import with the file's id in the asset registry.

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.glb' {
  const assetId: number;
  export default assetId;
}

declare module '*.hdr' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
