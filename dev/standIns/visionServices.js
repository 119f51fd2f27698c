import {brightness} from './brightness';
import {KeepAwake} from './KeepAwake';

export const visionServices = {brightness, KeepAwake};
