import { useController } from 'react-hook-form';
import {
  countDescriptionLength,
  describeExcessLength,
  MAX_DESCRIPTION_LENGTH,
  MIN_DESCRIPTION_LENGTH,
} from '../../domain/uploads/problemReport';
import { formatInteger } from '../../utils/formatText';
import { ListCard } from '../common/ListCard';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';

function describeLength(length) {
  return length < MIN_DESCRIPTION_LENGTH
    ? `At least ${MIN_DESCRIPTION_LENGTH} characters`
    : `${formatInteger(length)} of ${formatInteger(MAX_DESCRIPTION_LENGTH)} characters`;
}

export function DescriptionField({ control }) {
  const { field, fieldState } = useController({ control, name: 'description' });
  const length = countDescriptionLength(field.value);
  return (
    <TextField
      ref={field.ref}
      label="What went wrong?"
      value={field.value}
      placeholder="What did the charger or the car show?"
      hint={describeLength(length)}
      error={
        length > MAX_DESCRIPTION_LENGTH
          ? describeExcessLength(length)
          : fieldState.error?.message
      }
      multiline
      onChangeText={field.onChange}
    />
  );
}

/** @param email Undefined while signed out. */
export function ContactBackField({ control, email }) {
  const { field } = useController({ control, name: 'contactBack' });
  return (
    <ListCard>
      <SwitchRow
        title="Contact me about this"
        subtitle={`We may write to ${email ?? 'your sign-in email'}`}
        value={field.value}
        onValueChange={field.onChange}
      />
    </ListCard>
  );
}
