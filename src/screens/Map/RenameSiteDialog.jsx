import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { TextField } from '../../components/common/TextField';
import {
  formatCoordinates,
  siteLabelSchema,
} from '../../domain/history/chargerSites';
import { renameSite } from '../../store/thunks/historyThunks';

function LabelField({ control, site, onSubmit }) {
  const { field, fieldState } = useController({ control, name: 'label' });
  return (
    <TextField
      label="Name"
      hint="Leave it empty to show the coordinates."
      placeholder={formatCoordinates(site)}
      error={fieldState.error?.message}
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={() => onSubmit()}
      autoCapitalize="words"
      autoFocus
      returnKeyType="done"
    />
  );
}

export function RenameSiteDialog({ site, onClose }) {
  const dispatch = useDispatch();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: yupResolver(siteLabelSchema),
    defaultValues: { label: site.label ?? '' },
  });

  const saveLabel = handleSubmit(async ({ label }) => {
    if (await dispatch(renameSite({ siteId: site.id, label }))) {
      onClose();
    } else {
      setError('label', {
        message: 'Couldn’t save the name. Free up some space and try again.',
      });
    }
  });

  return (
    <Dialog
      isVisible
      title="Name this charger"
      // Only Cancel discards typed text; a stray tap beside the dialog does not.
      onDismiss={formState.isDirty ? Keyboard.dismiss : onClose}
      actions={
        <>
          <Button
            label="Save"
            isLoading={formState.isSubmitting}
            onPress={saveLabel}
          />
          <Button label="Cancel" variant="outline" onPress={onClose} />
        </>
      }
    >
      <LabelField control={control} site={site} onSubmit={saveLabel} />
    </Dialog>
  );
}
