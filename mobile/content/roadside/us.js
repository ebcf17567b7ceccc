const LEVELS_LINK = {
  label: 'CVSA: inspection levels',
  url: 'https://www.cvsa.org/inspections/all-inspection-levels/',
};
const RULE_LINK = {
  label: 'Federal rule on inspections',
  url: 'https://www.ecfr.gov/current/title-49/section-396.9',
};

export const US_ROADSIDE_GUIDE = {
  reviewDate: '2027-01-07',
  scope: 'Federal rules for interstate driving. States add their own.',
  links: [LEVELS_LINK, RULE_LINK],
  firstActions: [
    'Pull over where you are told, and set the brakes.',
    'Stay in the cab until the inspector says otherwise.',
    'Have your CDL and your logs ready.',
  ],
  documentsNote:
    'A copy on your phone does not replace your CDL. Also carry the shipping papers, your logs for today and the previous 7 days, and 8 days of blank logs.',
  articles: [
    {
      code: 'process',
      title: 'What happens',
      summary: 'Inspection levels and what they check',
      icon: 'search-outline',
      sections: [
        {
          heading: 'Inspection levels',
          figures: [
            ['Level I', 'Driver and whole vehicle'],
            ['Level II', 'Driver and walk-around'],
            ['Level III', 'Driver only'],
            ['Level IV', 'One special item'],
            ['Level V', 'Vehicle only'],
            ['Level VI', 'Radioactive loads'],
          ],
        },
        {
          heading: 'What they check',
          points: [
            'You: your CDL, medical status, and logs for today and the previous 7 days.',
            'The vehicle: brakes, tires, lights, coupling and load securement.',
            'Passing Level I, V or VI earns a decal that lasts up to 3 months.',
          ],
        },
        {
          heading: 'Haulworthy is not an ELD',
          points: [
            'If you must use an ELD, show the inspector that device.',
            'You are exempt on short haul, if you need logs on at most 8 days in 30, on driveaway work, or in a vehicle older than model year 2000.',
          ],
        },
      ],
      links: [LEVELS_LINK, { label: 'FMCSA: ELDs', url: 'https://eld.fmcsa.dot.gov' }],
    },
    {
      code: 'rights',
      title: 'Your rights',
      summary: 'What you can ask for, and what you must do',
      icon: 'hand-left-outline',
      sections: [
        {
          heading: 'You can',
          points: [
            'Ask for the inspector’s name, agency and the level of the inspection.',
            'Ask to be shown each violation, and photograph it.',
            'Ask for the report, even when nothing was found. A clean one helps your record.',
            'Ask for a lawyer if you are questioned about a crime.',
          ],
        },
        {
          heading: 'You must',
          points: [
            'Allow a safety inspection. It needs no warrant.',
            'Show your logs and documents as they are.',
            'Get the report to your carrier within 24 hours.',
          ],
        },
      ],
      links: [RULE_LINK],
    },
    {
      code: 'penalties',
      title: 'Penalties',
      summary: 'Out-of-service orders, citations and your record',
      icon: 'receipt-outline',
      sections: [
        {
          heading: 'Out of service',
          points: [
            'You or the vehicle cannot move until the problem is corrected.',
            'Common causes are brakes, tires, driving past your hours and missing logs.',
            'Driving while out of service can cost you your CDL.',
          ],
        },
        {
          heading: 'Violations and citations',
          points: [
            'Each violation goes on the carrier’s safety record, with or without a ticket.',
            'A citation is separate. The state sets the fine, and the ticket gives the court date.',
          ],
        },
        {
          heading: 'What the carrier must do',
          figures: [
            ['Certify the corrections', 'Within 15 days'],
            ['Keep the report', '12 months'],
          ],
        },
      ],
      links: [RULE_LINK, { label: 'FMCSA: safety scores', url: 'https://csa.fmcsa.dot.gov' }],
    },
    {
      code: 'challenge',
      title: 'How to challenge',
      summary: 'DataQs for the record, court for a ticket',
      icon: 'chatbox-ellipses-outline',
      sections: [
        {
          heading: 'Before you leave',
          points: [
            'Photograph each violation and the report.',
            'Keep today’s DVIR, your logs and every repair receipt.',
          ],
        },
        {
          heading: 'A wrong violation',
          points: [
            'Ask for a review on FMCSA’s DataQs site. Give the report number and your evidence.',
          ],
          figures: [
            ['For an inspection', 'Within 3 years'],
            ['For a crash', 'Within 5 years'],
          ],
        },
        {
          heading: 'A citation',
          points: [
            'Contest it in the court named on the ticket. Paying it counts as a conviction.',
            'If the court dismisses it, send the court record through DataQs too.',
          ],
        },
      ],
      links: [{ label: 'FMCSA: DataQs', url: 'https://dataqs.fmcsa.dot.gov' }],
    },
  ],
};
