export const codesRoutes = [];
