export const patientServices = {};
