export const communityServices = {};
