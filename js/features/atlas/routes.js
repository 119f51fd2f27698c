export const atlasRoutes = [];
