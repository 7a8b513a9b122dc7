import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { SiteHeading } from './SiteHeading';
import { VisitRow } from './VisitRow';

function VisitDivider() {
  return <Divider bold />;
}

/** The content of the card for the selected pin. */
export function SiteVisits({ group, onRename, onOpenSession }) {
  const nowMs = useCurrentTime();
  return (
    <FlatList
      alwaysBounceVertical={false}
      data={group.visits}
      ListHeaderComponent={<SiteHeading group={group} onRename={onRename} />}
      ItemSeparatorComponent={VisitDivider}
      renderItem={({ item }) => (
        <VisitRow session={item} nowMs={nowMs} onPress={onOpenSession} />
      )}
    />
  );
}
