declare module '*.woff2' {
  const asset: string;
  export default asset;
}

/** Expo writes `EXPO_PUBLIC_` settings into the bundle when it is built. */
declare const process: { readonly env: Readonly<Record<string, string | undefined>> };
