import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { STORAGE_FULL_MESSAGE } from '../../config/commonTexts';
import { selectAccountId } from '../../store/slices/accountSlice';
import { selectUploadById } from '../../store/slices/uploadsSlice';
import { deleteUpload } from '../../store/thunks/uploadThunks';
import { RequestDialog } from '../Account/RequestDialog';
import { ReportForm } from './ReportForm';
import { ReportStatus } from './ReportStatus';

/** Opens with the result of `prepareReport` for a new report, or with a `reportId`. */
export function ProblemReportScreen({ navigation, route }) {
  const { reportId, sessionSnapshot, draft } = route.params;
  const report = useSelector(state => selectUploadById(state, reportId));
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const accountId = useSelector(selectAccountId);
  const isFocused = useIsFocused();
  // After a sign-in has expired, another account can sign in from this screen.
  const isOtherAccount =
    report !== null && accountId !== null && report.accountId !== accountId;

  useEffect(() => {
    if (isOtherAccount && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isOtherAccount, navigation]);

  if (!reportId) {
    return (
      <ReportForm
        sessionSnapshot={sessionSnapshot}
        draft={draft}
        onQueued={id => navigation.setParams({ reportId: id })}
      />
    );
  }
  return (
    <>
      {report && !isOtherAccount && (
        <ReportStatus
          report={report}
          onDelete={() => setIsDeleteDialogOpen(true)}
        />
      )}
      {isDeleteDialogOpen && (
        <RequestDialog
          isDestructive
          icon="trash-can-outline"
          title="Delete this report?"
          message="Its text is removed from this phone, and the app stops trying to send it."
          confirmLabel="Delete"
          failureTitle="Couldn’t delete the report"
          describeError={() => STORAGE_FULL_MESSAGE}
          createThunk={() => deleteUpload(reportId)}
          onSuccess={navigation.goBack}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
