import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

const FACTS = [
  {
    icon: 'file-document-outline',
    title: 'What is sent',
    subtitle:
      'Each session’s log: charger ID, car VIN, charging values, time and place, and adapter serial. It’s linked to your account.',
  },
  {
    icon: 'wrench-outline',
    title: 'What it’s for',
    subtitle:
      'Only to check which cars and chargers work together, fix faults and improve the adapter.',
  },
  {
    icon: 'shield-check-outline',
    title: 'You stay in control',
    subtitle:
      'Earlier sessions are never sent. You can leave any time in Settings > Privacy.',
  },
];

/** The terms of the diagnostics program, the same in the prompt and in Settings. */
export function DiagnosticsFacts() {
  return (
    <ListCard>
      {FACTS.map(fact => (
        <ListRow key={fact.title} accessible {...fact} />
      ))}
    </ListCard>
  );
}
