export const libraryRoutes = [];
