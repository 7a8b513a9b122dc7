import { Button } from '../common/Button';

export function StopButton({ isStopping, isConnected, onPress }) {
  if (isStopping) {
    return <Button label="Stopping…" variant="danger" isLoading />;
  }
  return isConnected ? (
    <Button
      label="Stop charging"
      icon="stop-circle-outline"
      variant="danger"
      onPress={onPress}
    />
  ) : (
    <Button
      label="Stop · Not connected"
      icon="bluetooth-off"
      variant="tonal"
      onPress={onPress}
    />
  );
}
