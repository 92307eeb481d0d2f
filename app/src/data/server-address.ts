/** Where the server is, with no final slash. A build with none set looks for one on the developer's machine. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080').replace(
  /\/+$/,
  '',
);

/**
 * Has the phone's own cache revalidate by ETag. For `cache: 'no-cache'`, React Native would add a time to the
 * address, which no shared cache could serve.
 */
export const documentRequestOptions: RequestInit = { headers: { 'cache-control': 'max-age=0' } };
