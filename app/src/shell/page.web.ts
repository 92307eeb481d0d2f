import { useEffect } from 'react';
import { palettes } from '../design/tokens';
import { reloadPreferences } from '../preferences/persisted';
import type * as Phone from './page';

export const usePage: typeof Phone.usePage = (language, scheme) => {
  useEffect(() => {
    const page = document.documentElement;
    page.lang = `${language}-CA`;
    page.style.colorScheme = scheme;
    page.style.backgroundColor = palettes[scheme].paper;
  }, [language, scheme]);

  // Without this, two open windows would each save their own follows over the other's.
  useEffect(() => {
    window.addEventListener('storage', reloadPreferences);
    return () => window.removeEventListener('storage', reloadPreferences);
  }, []);
};
