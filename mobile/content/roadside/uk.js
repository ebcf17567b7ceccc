const CHECKS_URL = 'https://www.gov.uk/roadside-vehicle-checks-for-commercial-drivers';
const CHECKS_LINK = { label: 'GOV.UK: roadside checks', url: CHECKS_URL };

export const UK_ROADSIDE_GUIDE = {
  reviewDate: '2027-01-07',
  scope: 'For Great Britain. Northern Ireland and EU countries differ.',
  links: [CHECKS_LINK],
  firstActions: [
    'Pull in where you are told. Not stopping is an offence.',
    'Engine off, and ask to see the officer’s ID.',
    'Have your driver card and CPC card ready.',
  ],
  documentsNote:
    'A copy on your phone does not replace the cards themselves. Also carry your tachograph printouts and, abroad, the CMR note for the load.',
  articles: [
    {
      code: 'process',
      title: 'What happens',
      summary: 'Who can stop you and what they check',
      icon: 'search-outline',
      sections: [
        {
          heading: 'Who can stop you',
          points: [
            'The police and DVSA can pull over any lorry for a check. They need no other reason.',
            'You may be led to a check site or a weighbridge.',
          ],
        },
        {
          heading: 'What they check',
          points: [
            'You: your licence, Driver CPC and driver card.',
            'The vehicle: brakes, tyres, lights, steering and how the load is secured.',
            'The weight, in total and on each axle.',
            'Your tachograph records for today and the previous 28 days, or 56 days on a journey between the UK and the EU.',
          ],
        },
        {
          heading: 'Your records in Haulworthy',
          points: [
            'Today’s signed walkaround shows that you checked the vehicle.',
            'The hours you log here never replace the tachograph.',
          ],
        },
      ],
      links: [
        CHECKS_LINK,
        { label: 'GOV.UK: drivers’ hours', url: 'https://www.gov.uk/drivers-hours' },
      ],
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
            'Ask to see a warrant card. Every DVSA officer carries one.',
            'Stay in the locked cab with a high-value load until you are sure that the officer is genuine.',
            'Ask what each fault is, and photograph it.',
            'Take legal advice before an interview under caution.',
          ],
        },
        {
          heading: 'You must',
          points: [
            'Stop, and let the check go ahead.',
            'Hand over your card and records as they are. A false record is far more serious than an hours offence.',
            'Obey a prohibition, even one that you mean to challenge.',
          ],
        },
      ],
      links: [CHECKS_LINK],
    },
    {
      code: 'penalties',
      title: 'Penalties',
      summary: 'Fines, prohibitions and immobilisation',
      icon: 'receipt-outline',
      sections: [
        {
          heading: 'Fixed penalties',
          points: [
            'Each is £50 to £300, and some add points. Serious cases go to court.',
            'One stop can bring up to five fines for drivers’ hours offences from the last 28 days.',
            'With no UK address you pay a deposit on the spot, up to £1,500.',
          ],
          figures: [['CPC card not carried', '£50']],
        },
        {
          heading: 'Over the daily driving limit',
          figures: [
            ['By under 1 hour', '£100'],
            ['By 1 to 2 hours', '£200'],
            ['By more', '£300'],
          ],
        },
        {
          heading: 'Overloaded',
          figures: [
            ['By 5% to 10%', '£100'],
            ['By 10% to 15%', '£200'],
            ['By 15% to 30%', '£300'],
            ['By more', 'Court'],
          ],
        },
        {
          heading: 'Prohibitions',
          points: [
            'Immediate: the vehicle stays where it is. If it is immobilised, release costs £80.',
            'Delayed: you get up to 10 days to repair it, and it must then be inspected again.',
            'An “S” on the notice means that the officer blames the maintenance system.',
          ],
        },
      ],
      links: [
        CHECKS_LINK,
        { label: 'GOV.UK: prohibitions', url: `${CHECKS_URL}/roadside-prohibitions` },
      ],
    },
    {
      code: 'challenge',
      title: 'How to challenge',
      summary: 'You have 28 days for a fixed penalty',
      icon: 'chatbox-ellipses-outline',
      sections: [
        {
          heading: 'Before you leave',
          points: [
            'Photograph the fault, the load and every notice.',
            'Note the officer’s name, the place and the time.',
            'Tell your transport manager, and keep any part that is replaced.',
          ],
        },
        {
          heading: 'A fixed penalty',
          points: [
            'England and Wales: pay or ask for a court hearing within 28 days. If you do neither, the fine goes up by half.',
            'Scotland: if it is unpaid after 28 days, you may be taken to court.',
            'Paying settles the matter, so take advice first if you disagree.',
          ],
        },
        {
          heading: 'A prohibition',
          points: [
            'Complain to DVSA as soon as you can, with your photos, walkaround reports and repair records.',
          ],
        },
      ],
      links: [
        CHECKS_LINK,
        {
          label: 'DVSA: complaints',
          url: 'https://www.gov.uk/government/organisations/driver-and-vehicle-standards-agency/about/complaints-procedure',
        },
      ],
    },
  ],
};
