// Metro turns an imported audio file into an asset registry id.
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}
