export const mediaMigration = [];
