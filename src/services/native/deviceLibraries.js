import * as FileSystem from '@dr.pogodin/react-native-fs';
import Notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { AppRegistry, AppState, Linking, Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import { BleManager } from 'react-native-ble-plx';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import * as Keychain from 'react-native-keychain';
import MapView, { Marker } from 'react-native-maps';
import * as Permissions from 'react-native-permissions';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AdapterDetection from './specs/NativeAdapterDetection';
import LiveActivity from './specs/NativeLiveActivity';

/** The real libraries. No other module imports one that performs device I/O. */
export const deviceLibraries = {
  AdapterDetection,
  AppRegistry,
  AppState,
  AsyncStorage,
  BackgroundTimer,
  DeviceInfo,
  FileSystem,
  Geolocation,
  HapticFeedback,
  Keychain,
  Linking,
  LiveActivity,
  Maps: { MapView, Marker },
  NetInfo,
  Notifee,
  Permissions,
  Platform,
  SafeAreaProvider,
  WebSocket,
  axios,
  createBleManager: options => new BleManager(options),
};
