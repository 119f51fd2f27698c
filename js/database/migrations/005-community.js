export const communityMigration = [];
