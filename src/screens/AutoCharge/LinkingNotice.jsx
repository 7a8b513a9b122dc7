import { useSelector } from 'react-redux';
import { Notice } from '../../components/common/Notice';
import { selectLinking, selectNetwork } from '../../store/slices/networksSlice';
import { describeApiError } from '../../utils/describeApiError';

function describeLinkingError(error, networkName) {
  const expiredMessage = 'That sign-in is no longer valid. Try linking again.';
  const networkMessage = `${networkName} couldn’t finish the sign-in. Try again later.`;
  const messages = {
    access_denied: `Access wasn’t allowed at ${networkName}. Try again and allow Voltspan to start chargers.`,
    noBrowser: 'Your phone couldn’t open a browser for the sign-in.',
    invalidState: expiredMessage,
    invalidGrant: expiredMessage,
    networkError: networkMessage,
  };
  if (Object.keys(messages).includes(error.code)) {
    return messages[error.code];
  }
  return describeApiError(error) ?? networkMessage;
}

/** The progress or the outcome of linking a network. */
export function LinkingNotice() {
  const linking = useSelector(selectLinking);
  const name = useSelector(
    state => selectNetwork(state, linking?.networkId)?.name,
  );

  switch (name && linking.step) {
    case 'inBrowser':
      return (
        <Notice
          icon="open-in-new"
          title="Finish in your browser"
          message={`Sign in to ${name} there. Voltspan never sees your password.`}
        />
      );
    case 'linked':
      return <Notice tone="success" title={`${name} is linked`} />;
    case 'failed':
      return (
        <Notice
          tone="error"
          title={`Couldn’t link ${name}`}
          message={describeLinkingError(linking.error, name)}
        />
      );
    default:
      return null;
  }
}
