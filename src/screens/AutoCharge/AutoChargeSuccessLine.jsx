import { useSelector } from 'react-redux';
import { StatusLine } from '../../components/common/StatusLine';
import { selectSuccessfulAttempt } from '../../store/selectors/autoChargeSelectors';

export function AutoChargeSuccessLine() {
  const attempt = useSelector(selectSuccessfulAttempt);
  return (
    attempt && (
      <StatusLine
        icon="flash-auto"
        iconColor="powerLine"
        title="Started by Auto Charge."
        detail={`${attempt.networkName}, outlet ${attempt.evseLabel}.`}
      />
    )
  );
}
