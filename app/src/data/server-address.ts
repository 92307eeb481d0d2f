/** Where the server is, with no final slash. A build with none set looks for one on the developer's machine. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080').replace(
  /\/+$/,
  '',
);

/** React Native would answer `no-cache` by adding a time to the address, which no shared cache could serve. */
export const documentRequestOptions: RequestInit = {};
