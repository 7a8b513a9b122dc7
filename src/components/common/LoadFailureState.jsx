import { Button } from './Button';
import { MessageState } from './MessageState';

export function LoadFailureState({ title, message, onRetry }) {
  return (
    <MessageState
      icon="alert-outline"
      tone="warning"
      title={title}
      message={message}
    >
      <Button label="Retry" onPress={onRetry} />
    </MessageState>
  );
}
