import { useEffect } from 'react';
import { View } from 'react-native';
import { useCountdown } from '../../hooks/useCountdown';
import { formatTimer } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { MessageState } from '../common/MessageState';

export function PinLockout({ lockedUntil, onExpire }) {
  const remainingSeconds = useCountdown(lockedUntil);

  useEffect(() => {
    if (remainingSeconds === 0) {
      onExpire();
    }
  }, [onExpire, remainingSeconds]);

  return (
    <MessageState
      icon="lock-clock"
      tone="warning"
      title="PIN entry is locked"
      message="There were too many wrong PINs. Keep the adapter plugged in while you wait."
    >
      <View>
        <AppText role="timer" variant="reading" isCentered isTabular>
          {formatTimer(remainingSeconds * 1000)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          until you can try again
        </AppText>
      </View>
    </MessageState>
  );
}
