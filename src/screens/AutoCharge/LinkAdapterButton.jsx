import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { LinkDialog } from '../Account/LinkDialogs';

export function LinkAdapterButton() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label="Link adapter"
        icon="link-variant-plus"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <LinkDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
