export const serverUrl: string = window.location.origin;

/** Revalidates by ETag. Left alone, a browser would answer with the copy before last while it asked again. */
export const documentRequestOptions: RequestInit = { cache: 'no-cache' };
