export const premiumRoutes = {};
