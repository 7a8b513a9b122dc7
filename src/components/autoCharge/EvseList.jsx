import { groups } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { joinDetails } from '../../utils/formatText';
import { Section } from '../layout/Section';
import { EvseOption } from './EvseOption';

/** Groups `evses` by site and network, in their given order. */
export function EvseList({ evses, selectedEvse, onSelect }) {
  const sites = groups(evses, evse =>
    joinDetails(evse.siteName, evse.networkName),
  );

  return (
    <View role="radiogroup" aria-label="Outlets nearby" style={styles.list}>
      {sites.map(([title, siteEvses]) => (
        <Section key={title} title={title}>
          {siteEvses.map(evse => (
            <EvseOption
              key={evse.id}
              evse={evse}
              isSelected={evse === selectedEvse}
              onSelect={onSelect}
            />
          ))}
        </Section>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
