export const ROUTES = {
  welcome: 'Welcome',
  pairing: 'Pairing',
  adapterPin: 'AdapterPin',
  simulation: 'Simulation',
  tabs: 'Tabs',
  live: 'Live',
  history: 'History',
  sessionDetail: 'SessionDetail',
  conversation: 'Conversation',
  rawMessages: 'RawMessages',
  map: 'Map',
  adapter: 'Adapter',
  changePin: 'ChangePin',
  firmware: 'Firmware',
  signIn: 'SignIn',
  settings: 'Settings',
  notifications: 'Notifications',
  autoCharge: 'AutoCharge',
  evsePicker: 'EvsePicker',
  privacy: 'Privacy',
  problemReport: 'ProblemReport',
  myReports: 'MyReports',
  about: 'About',
};

/** A press on the Live Activity opens this URL. */
export const LIVE_SCREEN_URL = 'com.voltspan.app://live';
