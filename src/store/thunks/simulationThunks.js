import { selectIsPaired } from '../slices/adapterSlice';
import {
  selectIsSimulated,
  simulationExited,
  simulationSpeedChanged,
  simulationStarted,
} from '../slices/sessionSlice';

/**
 * Plays the simulation from its beginning. Does nothing while an adapter is
 * paired, because it would hide a real session.
 */
export function startSimulation() {
  return (dispatch, getState, { simulatedLink }) => {
    if (!selectIsPaired(getState())) {
      dispatch(exitSimulation());
      dispatch(simulationStarted());
      simulatedLink.setSpeed(1);
      simulatedLink.connect();
    }
  };
}

export function exitSimulation() {
  return (dispatch, getState, { simulatedLink }) => {
    if (selectIsSimulated(getState())) {
      dispatch(simulationExited());
      simulatedLink.disconnect();
    }
  };
}

export function setSimulationSpeed(speed) {
  return (dispatch, getState, { simulatedLink }) => {
    if (selectIsSimulated(getState())) {
      dispatch(simulationSpeedChanged(speed));
      simulatedLink.setSpeed(speed);
    }
  };
}
