import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { HeroMessage } from '../../components/layout/HeroMessage';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { useServices } from '../../hooks/useServices';

const CREDITS = [
  { title: 'React Native', subtitle: 'Meta and contributors · MIT' },
  { title: 'React Native Paper', subtitle: 'Callstack · MIT' },
  {
    title: 'React Navigation',
    subtitle: 'React Navigation contributors · MIT',
  },
  { title: 'Redux Toolkit', subtitle: 'Mark Erikson · MIT' },
  {
    title: 'react-native-ble-plx',
    subtitle: 'Polidea and intent · Apache 2.0',
  },
  { title: 'Notifee', subtitle: 'Invertase · Apache 2.0' },
  { title: 'noble cryptography', subtitle: 'Paul Miller · MIT' },
  { title: 'D3', subtitle: 'Mike Bostock · ISC' },
  { title: 'Inter', subtitle: 'The Inter Project Authors · OFL 1.1' },
  { title: 'Material Design Icons', subtitle: 'Pictogrammers · Apache 2.0' },
];

export function AboutScreen({ navigation }) {
  const { device } = useServices();

  return (
    <Screen
      hero={
        <>
          <ScreenHeader title="About" onBack={navigation.goBack} />
          <HeroMessage
            icon="lightning-bolt"
            tone="accent"
            title="Voltspan"
            message={`Version ${device.getAppVersion()}`}
          />
        </>
      }
    >
      <ListCard>
        <ListRow
          icon="eye-off-outline"
          title="No ads, no tracking"
          subtitle="There are no third-party analytics. Your sessions stay on this phone unless you choose to send them."
        />
      </ListCard>
      <Section title="Built with open source">
        <ListCard>
          {CREDITS.map(credit => (
            <ListRow key={credit.title} {...credit} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
