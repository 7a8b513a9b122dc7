import { useSelector } from 'react-redux';
import { SentDataSection } from '../../components/autoCharge/SentDataSection';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { HeroMessage } from '../../components/layout/HeroMessage';
import { selectSetupStatus } from '../../store/selectors/autoChargeSelectors';
import { OfflineNotice } from '../Account/OfflineNotice';
import { LinkAdapterButton } from './LinkAdapterButton';
import { LinkingNotice } from './LinkingNotice';
import { NetworkCard } from './NetworkCard';

const HERO_MESSAGES = {
  unlinked: {
    icon: 'flash-auto',
    title: 'Just plug in',
    message:
      'Link a charging network once. Voltspan then starts its chargers with your account.',
  },
  off: {
    icon: 'flash-off',
    title: 'Auto Charge is off',
    message: 'Turn on a network to start its chargers by plugging in.',
  },
  needsRelinking: {
    icon: 'link-variant-off',
    tone: 'caution',
    title: 'A link has expired',
    message:
      'Voltspan can’t start that network’s chargers until you link it again.',
  },
  needsAdapter: {
    icon: 'link-variant-plus',
    tone: 'caution',
    title: 'One more step',
    message:
      'Link your adapter, so that it can start a charge on your account.',
  },
  on: {
    icon: 'flash-auto',
    tone: 'accent',
    title: 'Auto Charge is on',
    message:
      'Plug in and it starts. If the charger doesn’t identify itself, you choose the outlet.',
  },
};

export function NetworksView({ header, networks }) {
  const setupStatus = useSelector(selectSetupStatus);

  return (
    <Screen
      hero={
        <>
          {header}
          <HeroMessage {...HERO_MESSAGES[setupStatus]} />
        </>
      }
      footer={setupStatus === 'needsAdapter' && <LinkAdapterButton />}
    >
      <OfflineNotice message="Auto Charge needs an internet connection. You can pay at the charger." />
      <LinkingNotice />
      <Section title="Charging networks">
        {networks.map(network => (
          <NetworkCard key={network.id} network={network} />
        ))}
      </Section>
      <SentDataSection />
    </Screen>
  );
}
