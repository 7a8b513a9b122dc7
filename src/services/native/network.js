export function createNetwork(NetInfo) {
  // The default reachability probe polls a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` with the current state and on each change. */
    onChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
