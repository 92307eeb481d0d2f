import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useText } from '../../preferences/language';
import { Note } from '../../ui/note';
import { Section } from '../../ui/section';
import { alertsText } from './text';

export function AlertsSettings(): ReactNode {
  const text = useText(alertsText);
  return (
    <Section title={text.title}>
      <Note icon={BellOff} message={text.phoneOnly} />
    </Section>
  );
}
