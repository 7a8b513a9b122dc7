// @flow
// The annotations are the input of React Native's code generator.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** False when the driver has turned Live Activities off for the app. */
  areActivitiesEnabled(): Promise<boolean>;

  /**
   * Updates the activity of `sessionKey`, or starts it and ends any other.
   * Rejects when iOS refuses to start one, as it does in the background.
   */
  showActivity(
    sessionKey: string,
    contentJson: string,
    staleAtMs: number,
  ): Promise<void>;

  /** Ends the activity with final content. Resolves false if none is running. */
  finishActivity(
    sessionKey: string,
    contentJson: string,
    dismissAtMs: number,
  ): Promise<boolean>;

  removeActivities(): Promise<void>;

  /** Resolves the oldest tap on Stop, including one that launched the app. */
  waitForStopRequest(): Promise<{ requestId: string, sessionKey: string }>;

  /** Lets the Stop intent return, after which iOS may suspend the app. */
  completeStopRequest(requestId: string): void;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('LiveActivity');
