import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../layout/Section';

export function SentDataSection() {
  return (
    <Section title="What is sent">
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title="To Voltspan"
          subtitle="The charger’s ID, your adapter’s serial and your location, to find the outlet. Your location isn’t stored."
        />
        <ListRow
          icon="card-account-details-outline"
          title="To your network"
          subtitle="The outlet to start and your customer ID there. It bills you as usual."
        />
        <ListRow
          icon="shield-check-outline"
          title="Nothing while it’s off"
          subtitle="With every network switched off, plugging in sends none of this."
        />
      </ListCard>
    </Section>
  );
}
