import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/layout/Section';
import { ROUTES } from '../../config/routeNames';
import { selectSetupStatus } from '../../store/selectors/autoChargeSelectors';

const ROW_PROPS = {
  unlinked: { subtitle: 'Start chargers by plugging in' },
  off: { subtitle: 'Off' },
  needsRelinking: { subtitle: 'A link has expired', iconTone: 'warning' },
  needsAdapter: { subtitle: 'Link your adapter first', iconTone: 'warning' },
  on: { subtitle: 'On' },
};

export function AutoChargeSection() {
  const navigation = useNavigation();
  const rowProps = ROW_PROPS[useSelector(selectSetupStatus)];
  return (
    <Section title="Charging">
      <ListCard>
        <ListRow
          {...rowProps}
          icon="flash-auto"
          title="Auto Charge"
          aria-label="Auto Charge"
          accessibilityHint={rowProps.subtitle}
          onPress={() => navigation.navigate(ROUTES.autoCharge)}
        />
      </ListCard>
    </Section>
  );
}
