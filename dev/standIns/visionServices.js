export const visionServices = {};
