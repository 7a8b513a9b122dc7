import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { selectIsForeground } from '../../store/slices/phoneSlice';
import { deleteDraft, storeDraft } from '../../store/thunks/reportThunks';

/**
 * Asks before navigation discards the form's text. It also stores that text
 * when the app leaves the foreground, because the system may end the process
 * while the driver reads the sign-in mail.
 */
export function DraftGuard({ control, sessionKey }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isForeground = useSelector(selectIsForeground);
  const { description, contactBack } = useWatch({ control });
  const [blockedAction, setBlockedAction] = useState(null);
  const hasText = description.trim() !== '';

  usePreventRemove(hasText, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (!hasText) {
      dispatch(deleteDraft(sessionKey));
    } else if (!isForeground) {
      dispatch(storeDraft(sessionKey, { description, contactBack }));
    }
  }, [contactBack, description, dispatch, hasText, isForeground, sessionKey]);

  function discardDraft() {
    dispatch(deleteDraft(sessionKey));
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      icon="text-box-remove-outline"
      title="Discard this report?"
      message="What you wrote will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep writing"
      onConfirm={discardDraft}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
