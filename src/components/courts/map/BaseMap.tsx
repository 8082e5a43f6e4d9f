/** On phones: the system's street map, which on Android works only with a key. */
import { Platform } from 'react-native';
import { buildConfig } from '@/services/device/buildConfig';
import PhoneBaseMap from './PhoneBaseMap';
import PlainBaseMap from './PlainBaseMap';

const hasStreets = Platform.OS === 'ios' || buildConfig.hasAndroidMapsKey;

export default hasStreets ? PhoneBaseMap : PlainBaseMap;
