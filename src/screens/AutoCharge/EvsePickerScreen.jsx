import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { EvseList } from '../../components/autoCharge/EvseList';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MessageHeading } from '../../components/common/MessageHeading';
import { ROUTES } from '../../config/routeNames';
import { spacing } from '../../config/theme';
import { needsPicker } from '../../domain/autoCharge';
import {
  selectAttempt,
  selectIsAwaitingPayment,
  selectPaymentStatus,
} from '../../store/selectors/autoChargeSelectors';
import { chooseEvse } from '../../store/thunks/autoChargeThunks';
import { LocationRequiredView } from './LocationRequiredView';

export function EvsePickerScreen({ navigation }) {
  const attempt = useSelector(selectAttempt);
  const status = useSelector(selectPaymentStatus);
  const isObsolete = status !== 'searching' && !needsPicker(status);
  const header = (
    <ScreenHeader title="Auto Charge" onBack={navigation.goBack} />
  );

  useEffect(() => {
    if (isObsolete) {
      navigation.popTo(ROUTES.tabs, { screen: ROUTES.live });
    }
  }, [isObsolete, navigation]);

  if (status === 'needsLocation') {
    return <LocationRequiredView header={header} />;
  }
  if (attempt?.candidates) {
    return (
      <ChoiceView key={attempt.sessionKey} header={header} attempt={attempt} />
    );
  }
  return (
    <Screen header={header}>
      <SkeletonRows label="Finding outlets nearby" />
    </Screen>
  );
}

/** Nothing is preselected: a wrong outlet could pay for another car. */
function ChoiceView({ header, attempt: { sessionKey, candidates } }) {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsAwaitingPayment);
  const [evse, setEvse] = useState(null);

  return (
    <Screen
      hero={
        <>
          {header}
          <View style={styles.heading}>
            <MessageHeading
              title="Choose your outlet"
              message="Match the label that is printed on the charger, next to your cable."
            />
          </View>
        </>
      }
      footer={
        <Button
          label={evse ? `Start outlet ${evse.label}` : 'Select an outlet'}
          icon={evse && 'lightning-bolt'}
          isDisabled={!evse || !isConnected}
          onPress={() => dispatch(chooseEvse({ sessionKey, evse }))}
        />
      }
    >
      {!isConnected && (
        <Notice
          tone="warning"
          icon="bluetooth-connect"
          title="Reconnecting to the adapter"
          message="Move your phone closer to start the outlet."
        />
      )}
      <EvseList evses={candidates} selectedEvse={evse} onSelect={setEvse} />
      <AppText variant="label" color="textSecondary" isCentered>
        You pay for the outlet that you start.{'\n'}If yours isn’t listed, pay
        at the charger.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
