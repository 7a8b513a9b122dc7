import { useEffect, useReducer } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { SimulationRibbon } from '../../components/live/SimulationRibbon';
import { ROUTES } from '../../config/routeNames';
import {
  selectIsSessionActive,
  selectPhase,
} from '../../store/selectors/sessionSelectors';
import {
  exitSimulation,
  startSimulation,
} from '../../store/thunks/simulationThunks';
import { ActiveSessionView } from './ActiveSessionView';
import { EndedSessionView } from './EndedSessionView';
import { SimulationHeader } from './SimulationHeader';

export function SimulationScreen({ navigation }) {
  const dispatch = useDispatch();
  const storePhase = useSelector(selectPhase);
  const isSessionActive = useSelector(selectIsSessionActive);
  const [runIndex, restartSimulation] = useReducer(index => index + 1, 0);

  useEffect(() => {
    dispatch(startSimulation());
    return () => {
      dispatch(exitSimulation());
    };
  }, [dispatch, runIndex]);

  // The first frame precedes the simulated adapter's first status.
  const phase =
    isSessionActive || storePhase === 'ended' ? storePhase : 'handshake';
  const viewProps = {
    phase,
    ribbon: <SimulationRibbon onExit={navigation.goBack} />,
    header: <SimulationHeader phase={phase} />,
  };

  if (phase !== 'ended') {
    return <ActiveSessionView {...viewProps} />;
  }
  return (
    <EndedSessionView
      {...viewProps}
      footer={
        <>
          <Button
            label="Connect adapter"
            icon="bluetooth"
            onPress={() => navigation.replace(ROUTES.pairing)}
          />
          <Button
            label="Run again"
            variant="outline"
            onPress={restartSimulation}
          />
        </>
      }
    />
  );
}
