import { useSelector } from 'react-redux';
import { Notice } from '../../components/common/Notice';
import { useCountdown } from '../../hooks/useCountdown';
import { selectIsOnline } from '../../store/slices/phoneSlice';
import { describeApiError } from '../../utils/describeApiError';

/**
 * The failure of a `useRequest` request, with a countdown while it is rate
 * limited. While offline, OfflineNotice gives the reason instead.
 */
export function RequestNotice({ request: { error, retryAt }, title }) {
  const isOnline = useSelector(selectIsOnline);
  const retryAfterMs = useCountdown(retryAt) * 1000;

  if (retryAfterMs > 0) {
    return (
      <Notice
        tone="warning"
        icon="timer-sand"
        title={title}
        message={describeApiError({ kind: 'rateLimited', retryAfterMs })}
      />
    );
  }
  if (!error || retryAt !== null || !isOnline) {
    return null;
  }
  return (
    <Notice tone="error" title={title} message={describeApiError(error)} />
  );
}
