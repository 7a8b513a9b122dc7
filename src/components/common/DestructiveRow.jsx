import { ListRow } from './ListRow';

/** A row that removes something. `onPress` opens its confirmation. */
export function DestructiveRow(rowProps) {
  return (
    <ListRow
      {...rowProps}
      iconTone="error"
      titleColor="error"
      trailing={null}
    />
  );
}
