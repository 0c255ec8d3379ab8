// Metro turns an imported asset into an id for expo-asset.
declare module '*.pack' {
  const asset: number;
  export default asset;
}
declare module '*.otf' {
  const asset: number;
  export default asset;
}
