import { defineText } from '@election-tracker/core/text/text';

export const findText = defineText(
  {
    title: 'Find riding',
    field: 'Postal code, address or riding',
    byName: 'Ridings by name',
    federal: (place: string) => `Federal · ${place}`,
    provincial: (place: string) => `Provincial · ${place}`,
    territorial: (place: string) => `Territorial · ${place}`,
    formerly: (name: string) => `Formerly ${name}`,
    setMine: 'Set as My riding',
    setMineNamed: (name: string) => `Set as My riding: ${name}`,
    mine: 'My riding',
    nowMine: (name: string) => `${name} is now My riding.`,
    noName: 'No riding has that name.',
    moreNames: (count: string) => `Keep typing to narrow down ${count} ridings.`,
  },
  {
    title: 'Trouver une circonscription',
    field: 'Code postal, adresse ou nom',
    byName: 'Circonscriptions par nom',
    federal: (place) => `Fédérale · ${place}`,
    provincial: (place) => `Provinciale · ${place}`,
    territorial: (place) => `Territoriale · ${place}`,
    formerly: (name) => `Anciennement ${name}`,
    setMine: 'C’est ma circonscription',
    setMineNamed: (name) => `C’est ma circonscription\u00a0: ${name}`,
    mine: 'Ma circonscription',
    nowMine: (name) => `${name} est maintenant votre circonscription.`,
    noName: 'Aucune circonscription ne porte ce nom.',
    moreNames: (count) => `Continuez à écrire pour préciser parmi ${count} circonscriptions.`,
  },
);
