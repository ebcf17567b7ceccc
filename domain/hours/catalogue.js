const citeEu = (article) => `Regulation (EC) 561/2006, Article ${article}`;
const citeWorkingTime = (article, regulation) =>
  `Directive 2002/15/EC, Article ${article}; Road Transport (Working Time) Regulations 2005, regulation ${regulation}`;
const GB_CITATION = 'Transport Act 1968, section 96';

const defineRule = (title, citation, limitLabel) => ({ title, citation, limitLabel });

/** `title` names an infringement of the rule, and `limitLabel` the time that remains under it. */
export const RULES = {
  eu_break: defineRule('Break after 4.5 h', citeEu('7'), 'Next break'),
  eu_daily_driving: defineRule('Daily driving limit', citeEu('6(1)'), 'Daily driving'),
  eu_weekly_driving: defineRule('56-hour weekly driving limit', citeEu('6(2)'), 'Weekly driving'),
  eu_fortnight_driving: defineRule(
    '90-hour two-week driving limit',
    citeEu('6(3)'),
    'Two-week driving',
  ),
  eu_daily_rest: defineRule('Daily rest', citeEu('8(2)'), 'End of shift'),
  eu_weekly_rest: defineRule('Weekly rest', citeEu('8(6)'), 'Weekly rest due'),
  eu_weekly_rest_compensation: defineRule(
    'Compensation for a reduced weekly rest',
    citeEu('8(6b)'),
    'Compensation due',
  ),
  wt_break_6h: defineRule('Break after 6 h of work', citeWorkingTime(5, 7), 'Working time break'),
  wt_break_total: defineRule('Total breaks in a shift', citeWorkingTime(5, 7)),
  wt_weekly_max: defineRule('60-hour working week', citeWorkingTime(4, 4), 'Weekly work'),
  wt_weekly_average: defineRule('48-hour average week', citeWorkingTime(4, 4), '48-hour average'),
  wt_night_work: defineRule('10-hour night work limit', citeWorkingTime(7, 9), 'Night work'),
  gb_daily_driving: defineRule('10-hour driving limit', GB_CITATION, 'Daily driving'),
  gb_daily_duty: defineRule('11-hour duty limit', GB_CITATION, 'Daily duty'),
  us_driving_11h: defineRule('11-hour driving limit', '49 CFR 395.3(a)(3)(i)', 'Shift driving'),
  us_window_14h: defineRule('14-hour window', '49 CFR 395.3(a)(2)', 'End of shift'),
  us_break_30m: defineRule('30-minute break', '49 CFR 395.3(a)(3)(ii)', 'Next break'),
  us_cycle: defineRule('60/70-hour limit', '49 CFR 395.3(b)', 'Cycle'),
};
