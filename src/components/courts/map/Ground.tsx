/** On phones: the system's street map, which on Android works only with a key. */
import { Platform } from 'react-native';
import { buildConfig } from '@/services/device/buildConfig';
import PhoneGround from './PhoneGround';
import PlainGround from './PlainGround';

const hasStreets = Platform.OS === 'ios' || buildConfig.hasAndroidMapsKey;

export default hasStreets ? PhoneGround : PlainGround;
