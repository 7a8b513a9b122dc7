export const ROUTES = {
  welcome: 'Welcome',
  pairing: 'Pairing',
  adapterPin: 'AdapterPin',
  simulation: 'Simulation',
  tabs: 'Tabs',
  live: 'Live',
  adapter: 'Adapter',
  changePin: 'ChangePin',
  firmware: 'Firmware',
  signIn: 'SignIn',
  settings: 'Settings',
  about: 'About',
};
