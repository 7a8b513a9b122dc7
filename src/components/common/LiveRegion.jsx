import { View } from 'react-native';

/** A view whose changes TalkBack announces. iOS has no live regions. */
export function LiveRegion(viewProps) {
  // aria-live alone does not keep React Native from flattening the view away.
  return <View {...viewProps} aria-live="polite" collapsable={false} />;
}
