import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ConnectionBadge } from '../../components/adapter/ConnectionBadge';
import { DestructiveRow } from '../../components/common/DestructiveRow';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/layout/Section';
import { ROUTES } from '../../config/routeNames';
import { selectPairedAdapter } from '../../store/slices/adapterSlice';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import { UnpairDialog } from './UnpairDialog';

function PairedAdapterCard({ adapter }) {
  const isConnected = useSelector(selectIsConnected);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="ev-plug-ccs2"
          title={adapter.name}
          subtitle={adapter.serial}
          badge={<ConnectionBadge isConnected={isConnected} />}
        />
        <DestructiveRow
          icon="bluetooth-off"
          title="Unpair adapter"
          onPress={() => setIsDialogOpen(true)}
        />
      </ListCard>
      {isDialogOpen && (
        <UnpairDialog
          adapterName={adapter.name}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function ConnectAdapterCard() {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="bluetooth"
        title="Connect adapter"
        subtitle="No adapter is paired"
        onPress={() => navigation.navigate(ROUTES.pairing)}
      />
    </ListCard>
  );
}

export function AdapterSection() {
  const adapter = useSelector(selectPairedAdapter);
  return (
    <Section title="Adapter">
      {adapter ? (
        <PairedAdapterCard adapter={adapter} />
      ) : (
        <ConnectAdapterCard />
      )}
    </Section>
  );
}
