import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/layout/Section';
import { ROUTES } from '../../config/routeNames';

export function AboutSection() {
  const navigation = useNavigation();
  return (
    <Section title="App">
      <ListCard>
        <ListRow
          icon="information-outline"
          title="About"
          subtitle="Version and credits"
          aria-label="About"
          onPress={() => navigation.navigate(ROUTES.about)}
        />
      </ListCard>
    </Section>
  );
}
