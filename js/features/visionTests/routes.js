export const visionTestsRoutes = [];
