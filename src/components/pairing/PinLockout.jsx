import { useEffect } from 'react';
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
      message="The adapter got too many wrong PINs. Keep it plugged in and try again in"
    >
      <AppText role="timer" variant="reading" isCentered isTabular>
        {formatTimer(remainingSeconds * 1000)}
      </AppText>
    </MessageState>
  );
}
