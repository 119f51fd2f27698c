export const cameraServices = {};
