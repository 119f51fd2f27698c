export const accountServices = {};
