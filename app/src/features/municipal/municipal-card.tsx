import type { ReactNode } from 'react';

export function MunicipalCard(): ReactNode {
  return null;
}
