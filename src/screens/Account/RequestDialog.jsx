import { useNavigation } from '@react-navigation/native';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Notice } from '../../components/common/Notice';
import { ROUTES } from '../../config/routeNames';
import { useRequest } from '../../hooks/useRequest';
import { describeApiError } from '../../utils/describeApiError';

/**
 * A ConfirmDialog that dispatches `createThunk()`. It stays open while the
 * request is pending, so that no failure goes unseen.
 */
export function RequestDialog({
  createThunk,
  failureTitle,
  describeError = describeApiError,
  onClose,
  onSuccess = onClose,
  children,
  ...dialogProps
}) {
  const navigation = useNavigation();
  const { error, isPending, runRequest } = useRequest();

  async function sendRequest() {
    if (await runRequest(createThunk())) {
      onSuccess();
    }
  }

  function closeUnlessPending() {
    if (!isPending) {
      onClose();
    }
  }

  const signInProps = {
    confirmLabel: 'Sign in',
    isDestructive: false,
    onConfirm() {
      onClose();
      navigation.navigate(ROUTES.signIn);
    },
  };

  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible
      isLoading={isPending}
      onConfirm={sendRequest}
      onCancel={closeUnlessPending}
      {...(error?.kind === 'unauthorized' && signInProps)}
    >
      {error ? (
        <Notice
          tone="error"
          title={failureTitle}
          message={describeError(error)}
        />
      ) : (
        children
      )}
    </ConfirmDialog>
  );
}
