import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ROUTES } from '../config/routeNames';
import { selectIsPaired } from '../store/slices/adapterSlice';
import {
  liveScreenOpened,
  selectIsLiveScreenRequested,
} from '../store/slices/lockScreenSlice';

/** Returns to Live after a press on the lock screen, or for a Stop warning. */
export function LiveRedirect() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isRequested = useSelector(selectIsLiveScreenRequested);
  const isPaired = useSelector(selectIsPaired);

  useEffect(() => {
    if (!isRequested) {
      return;
    }
    dispatch(liveScreenOpened());
    // The route exists only while an adapter is paired.
    if (isPaired) {
      navigation.dispatch(
        StackActions.popTo(ROUTES.tabs, { screen: ROUTES.live }),
      );
    }
  }, [dispatch, navigation, isPaired, isRequested]);

  return null;
}
