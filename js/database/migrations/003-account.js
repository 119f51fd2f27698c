export const accountMigration = [];
