import { selectHasSomethingToStart } from '../selectors/lockScreenSelectors';
import { adapterUnpaired, selectIsPaired } from '../slices/adapterSlice';
import { adapterConnected } from '../slices/connectionSlice';
import { selectPromptKind } from '../slices/lockScreenSlice';
import { foregroundChanged, selectIsForeground } from '../slices/phoneSlice';
import { selectPreferences } from '../slices/preferencesSlice';
import { sessionEnded, sessionStarted } from '../slices/sessionSlice';
import { closePrompt, showPrompt } from '../thunks/lockScreenThunks';
import { matchChange } from './listenerHelpers';

export function addPlugInListeners(startListening) {
  // It fires once per session, also across restarts, and so does the prompt.
  startListening({
    actionCreator: sessionStarted,
    effect: (action, { dispatch, getState }) => {
      const state = getState();
      if (!selectIsForeground(state) && selectPreferences(state).autoConnect) {
        dispatch(showPrompt());
      }
    },
  });

  startListening({
    predicate: matchChange(selectHasSomethingToStart),
    effect: updatePrompt,
  });

  startListening({
    predicate: isPromptObsolete,
    effect: (action, { dispatch }) => dispatch(closePrompt()),
  });
}

function updatePrompt(action, { dispatch, getState }) {
  const canStart = selectHasSomethingToStart(getState());
  const promptKind = selectPromptKind(getState());
  if (canStart && promptKind === 'information') {
    dispatch(showPrompt());
  } else if (
    !canStart &&
    promptKind !== 'information' &&
    selectIsPaired(getState())
  ) {
    dispatch(closePrompt());
  }
}

function isPromptObsolete(action, state) {
  if (foregroundChanged.match(action)) {
    return selectIsForeground(state);
  }
  // An earlier process may have left a prompt that is no longer valid.
  if (adapterConnected.match(action)) {
    return (
      selectPromptKind(state) === null && !selectHasSomethingToStart(state)
    );
  }
  return sessionEnded.match(action) || adapterUnpaired.match(action);
}
