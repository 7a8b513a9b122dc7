import { mockNativeModules } from '../../support/nativeModuleMocks';

export const SESSION_KEY = 'VS26-004F2A/7';
export const UPDATED_AT = Date.parse('2027-01-08T13:32:00Z');
export const PROMPT = {
  id: 'prompt',
  sessionKey: SESSION_KEY,
  title: 'Voltspan',
  body: 'Start charging?',
  canStart: true,
};

export function buildDisplay(contentChanges) {
  const content = {
    phase: 'live',
    statusText: 'Charging',
    socPercent: 62,
    socText: '62%',
    valueText: '100.0 kW',
    detailText: '13 min left',
    asOfText: 'as of 14:32',
    warningText: null,
    canStop: true,
    ...contentChanges,
  };
  return {
    id: 'charging',
    sessionKey: SESSION_KEY,
    updatedAt: UPDATED_AT,
    content,
  };
}

/** The Notifier on Notifee's own JavaScript, which validates every payload. */
export function setUpNotifier(platform, implementations) {
  const { LiveActivity, NotifeeApiModule } = mockNativeModules({
    platform,
    implementations,
  });
  const notifeeExports = require('@notifee/react-native');
  const { createNotifier } = require('../../../src/services/native/notifier');
  const permissions = {
    checkPermission: jest.fn().mockResolvedValue('granted'),
  };
  return {
    ...notifeeExports,
    permissions,
    LiveActivity,
    NotifeeApiModule,
    notifier: createNotifier(
      {
        LiveActivity,
        Notifee: notifeeExports.default,
        Platform: { OS: platform },
      },
      permissions,
    ),
    getLastPayload: () => NotifeeApiModule.displayNotification.mock.lastCall[0],
  };
}

export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}
