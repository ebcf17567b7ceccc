export * from './laneRates.js';
export { toLanePlaceKey } from './placeKeys.js';
