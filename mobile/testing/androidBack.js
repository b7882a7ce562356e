import { DeviceEventEmitter } from 'react-native';
import { runInAct } from './testHome';

export function pressAndroidBack() {
    return runInAct(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
