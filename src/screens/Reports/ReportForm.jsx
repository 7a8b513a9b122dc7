import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { AttachedSession } from '../../components/reports/AttachedSession';
import {
  ContactBackField,
  DescriptionField,
} from '../../components/reports/ReportFields';
import { STORAGE_FULL_MESSAGE } from '../../config/commonTexts';
import { LOG_TEXTS } from '../../config/reportTexts';
import { ROUTES } from '../../config/routeNames';
import { reportSchema } from '../../domain/uploads/problemReport';
import { useServices } from '../../hooks/useServices';
import { selectAccount } from '../../store/slices/accountSlice';
import { submitReport } from '../../store/thunks/reportThunks';
import { OfflineNotice } from '../Account/OfflineNotice';
import { DraftGuard } from './DraftGuard';
import { useAttachedSession } from './useAttachedSession';

const EMPTY_DRAFT = { description: '', contactBack: false };

/** A signed-out driver can write first: the form stays mounted below Sign in. */
export function ReportForm({ sessionSnapshot, draft, onQueued }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const account = useSelector(selectAccount);
  const attachment = useAttachedSession(sessionSnapshot);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(reportSchema),
    defaultValues: draft ?? EMPTY_DRAFT,
  });
  const logTexts = LOG_TEXTS[attachment.logState];

  async function queueReport(values) {
    Keyboard.dismiss();
    const id = await dispatch(submitReport({ ...values, sessionSnapshot }));
    if (id) {
      onQueued(id);
    } else {
      setHasSaveFailed(true);
      haptics.playFeedback('error');
    }
  }

  const action = account ? (
    <Button
      label="Send report"
      icon="send"
      isLoading={formState.isSubmitting}
      onPress={handleSubmit(queueReport)}
    />
  ) : (
    <Button
      label="Sign in"
      onPress={() => navigation.navigate(ROUTES.signIn)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title="Report a problem" onBack={navigation.goBack} />
      }
      footer={action}
    >
      <DescriptionField control={control} />
      {account ? (
        <OfflineNotice message="You can still send. The report waits on your phone until you’re back online." />
      ) : (
        <Notice
          icon="account-outline"
          title="Sign in to send a report"
          message="Anything you write here is kept."
        />
      )}
      <ContactBackField control={control} email={account?.email} />
      <Section title="Attached to your report">
        {logTexts.title && (
          <Notice
            tone="warning"
            icon="file-alert-outline"
            title={logTexts.title}
            message={logTexts.message}
          />
        )}
        <AttachedSession {...attachment} />
      </Section>
      <DraftGuard control={control} sessionKey={sessionSnapshot.key} />
      <Dialog
        isVisible={hasSaveFailed}
        icon="content-save-alert-outline"
        tone="error"
        title="Couldn’t save your report"
        message={`${STORAGE_FULL_MESSAGE} Your text is still here.`}
        actions={<Button label="OK" onPress={() => setHasSaveFailed(false)} />}
        onDismiss={() => setHasSaveFailed(false)}
      />
    </Screen>
  );
}
