import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { AttemptProgressCard } from '../../components/autoCharge/AttemptProgressCard';
import { Button } from '../../components/common/Button';
import { ROUTES } from '../../config/routeNames';
import { needsPicker } from '../../domain/autoCharge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectVisibleAttempt } from '../../store/selectors/autoChargeSelectors';
import { runAutoCharge } from '../../store/thunks/autoChargeThunks';
import { describeAttempt } from './describeAttempt';
import { LinkAdapterButton } from './LinkAdapterButton';

/**
 * What Live shows of Auto Charge during the payment step: the hero's `message`,
 * a `progress` card and a footer `action`. Null at any other time.
 */
export function useAttemptView() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useSelector(selectVisibleAttempt);
  const message = attempt && describeAttempt(attempt);
  useAnnouncement(message?.title);

  function renderAction({ status, networkName }) {
    if (needsPicker(status)) {
      return (
        <Button
          label="Choose outlet"
          icon="ev-station"
          onPress={() => navigation.navigate(ROUTES.evsePicker)}
        />
      );
    }
    if (status === 'unreachable') {
      return <Button label="Retry" onPress={() => dispatch(runAutoCharge())} />;
    }
    if (status === 'relinkRequired') {
      return (
        <Button
          variant="outline"
          label={`Link ${networkName} again`}
          onPress={() => navigation.navigate(ROUTES.autoCharge)}
        />
      );
    }
    return status === 'adapterNotLinked' && <LinkAdapterButton />;
  }

  return (
    attempt && {
      message,
      progress: <AttemptProgressCard attempt={attempt} />,
      action: renderAction(attempt),
    }
  );
}
