export const loadEvaluationRoutes = [];
