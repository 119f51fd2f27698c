export const communitySenders = {};
