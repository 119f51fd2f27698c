export const calculatorsRoutes = [];
