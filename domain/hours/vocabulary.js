export const DUTY_STATUSES = ['drive', 'rest', 'other', 'available'];

export const DUTY_STATUS_LABELS = {
  drive: 'Drive',
  rest: 'Rest',
  other: 'Other work',
  available: 'Available',
};

export const QUALIFIERS = {
  ferry: { label: 'Ferry or train', status: 'rest', family: 'eu' },
  leave: { label: 'Leave or sick', status: 'rest', family: 'eu' },
  sleeper: { label: 'Sleeper berth', status: 'rest', family: 'us' },
  personal_conveyance: { label: 'Personal conveyance', status: 'rest', family: 'us' },
  yard_move: { label: 'Yard move', status: 'other', family: 'us' },
  adverse: { label: 'Adverse conditions', status: 'drive', family: 'us' },
};

/** Rule sets of one `family` share a checker. */
export const RULE_SETS = {
  eu_561: { label: 'EU and UK tachograph rules', family: 'eu', region: 'UK_EU' },
  gb_domestic: { label: 'GB domestic rules', family: 'gb', region: 'UK_EU' },
  us_70_8: { label: '70 hours in 8 days', family: 'us', region: 'US' },
  us_60_7: { label: '60 hours in 7 days', family: 'us', region: 'US' },
};

export const SHORT_HAUL_LABELS = {
  air_mile: '150 air miles',
  non_cdl: '150 air miles, no CDL',
  sixteen_hour: '16-hour day',
};

export const listQualifierOptions = (ruleSet, status) =>
  Object.entries(QUALIFIERS)
    .filter(([, kind]) => kind.status === status && kind.family === RULE_SETS[ruleSet].family)
    .map(([value, { label }]) => ({ value, label }));

export const listRuleSetOptions = (region) =>
  Object.entries(RULE_SETS)
    .filter(([, ruleSet]) => ruleSet.region === region)
    .map(([value, { label }]) => ({ value, label }));

export const formatDutyStatus = ({ status, statusQualifier }) =>
  statusQualifier
    ? `${DUTY_STATUS_LABELS[status]} (${QUALIFIERS[statusQualifier].label.toLowerCase()})`
    : DUTY_STATUS_LABELS[status];

/** Joins the location, declarations and note of an entry. */
export const formatDutyRemarks = ({ details = {} }) =>
  [
    details.location,
    details.multiManning && 'Multi-manning',
    details.adverse && QUALIFIERS.adverse.label,
    details.shortHaul && `Short haul: ${SHORT_HAUL_LABELS[details.shortHaul]}`,
    details.note,
  ]
    .filter(Boolean)
    .join(' · ');
