// Metro evaluates an asset import to a module id.
declare module '*.ttf' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.wav' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}
