const linkToTab = (screen) => ({ label: `Open ${screen}`, route: 'Tabs', params: { screen } });

export const COMMON_STEPS = {
  vault: {
    title: 'Put your documents in the vault',
    detail: 'You can then send them the moment someone asks.',
    link: { label: 'Open Vault', route: 'Vault' },
  },
  deadlines: {
    title: 'Add your renewal dates',
    detail: 'One missed date can stop you working.',
    link: { label: 'Open Calendar', route: 'Calendar' },
  },
  price_load: {
    title: 'Price the load before you take it',
    detail: 'Count the fuel and the empty running too.',
    link: { label: 'Open Load Calculator', route: 'LoadCalculator' },
  },
  inspect: {
    title: 'Check the vehicle before you move it',
    detail: 'Once you drive off, its defects are yours.',
    link: linkToTab('Reports'),
  },
  hours: {
    title: 'Track your hours from the first shift',
    detail: 'Work for anyone else counts too.',
    link: linkToTab('Hours'),
  },
  first_job: {
    title: 'Start your first job',
    detail: 'Get the rate in writing and a signature on delivery. Payment often takes weeks.',
    link: linkToTab('Jobs'),
  },
};
