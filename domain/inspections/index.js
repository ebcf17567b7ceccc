export { CHECKLISTS, isDefectItem, listChecklistItems } from './checklists.js';
export * from './defects.js';
export * from './drafts.js';
export * from './facts.js';
export * from './odometer.js';
export * from './reports.js';
export {
  createRepairFormSchema,
  INSPECTION_KIND_LABELS,
  INSPECTION_LIMITS,
  ITEM_RESULT_LABELS,
  REPAIR_OUTCOME_LABELS,
  repairReviewSchema,
} from './schemas.js';
