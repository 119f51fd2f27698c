import {passcode} from './passcode';

export const patientServices = {passcode};
