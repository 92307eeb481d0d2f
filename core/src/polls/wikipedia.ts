export const WIKIPEDIA_SOURCE = 'wikipedia';
export const WIKIPEDIA_LICENCE = 'https://creativecommons.org/licenses/by-sa/4.0/';
