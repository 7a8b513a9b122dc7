import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ROUTES } from '../config/routeNames';
import { selectShouldOpenPicker } from '../store/selectors/autoChargeSelectors';
import { pickerRequestChanged } from '../store/slices/autoChargeSlice';
import { selectLinking } from '../store/slices/networksSlice';

/** Opens the screen that a notification or a network's sign-in page leads to. */
export function AutoChargeRedirects() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const shouldOpenPicker = useSelector(selectShouldOpenPicker);
  const isRedirected = useSelector(state => selectLinking(state)?.isRedirected);

  useEffect(() => {
    if (shouldOpenPicker) {
      dispatch(pickerRequestChanged(null));
      navigation.navigate(ROUTES.evsePicker);
    }
  }, [dispatch, navigation, shouldOpenPicker]);

  useEffect(() => {
    if (isRedirected) {
      navigation.navigate(ROUTES.autoCharge);
    }
  }, [navigation, isRedirected]);

  return null;
}
