export type DemoVariant = 'regular' | 'longNames';

export const demoEmail = 'alex@example.com';

export const demoContacts = {
  dana: {
    number: '+14155550142',
    name: 'Dana Whitfield',
    longName: 'Dana Wolfeschlegelstein-Whitfield',
  },
  marcus: {
    number: '+14155550118',
    name: 'Marcus Bell',
    longName: 'Marcus Bell (Harbor Road Property Partners)',
  },
  priya: {
    number: '+14155550163',
    name: 'Priya Raman',
    longName: 'Dr. Priyadarshini Venkatanarasimharaman',
  },
  tom: { number: '+14155550127', name: 'Tom Ashby', longName: 'Tomás Ashby de la Fuente y Núñez' },
  unnamed: { number: '+14155550175', name: null, longName: null },
};

export type DemoContactKey = keyof typeof demoContacts;

export const demoExcludedNumbers = ['+14155550100', '+14155550199'];

/** What the `longNames` variant appends, to show how layouts wrap. */
export const longSuffixes = {
  title: ' before the homeowners’ association meeting',
  location: ', Northumberland Business Park, second floor',
  summary: ' The lender’s surveyor still has to confirm the boundary by the old carriage house.',
};
