import {imagePicker} from './imagePicker';

export const communityServices = {imagePicker};
