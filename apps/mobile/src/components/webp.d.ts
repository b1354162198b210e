declare module '*.webp' {
  /** Metro's handle on a bundled picture. */
  const asset: number;
  export default asset;
}
