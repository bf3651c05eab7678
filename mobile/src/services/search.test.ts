import { buildCall, buildContact, getInstant } from '../../testing/recordBuilders';
import { createTestApp } from '../../testing/testApp';

const zoe = buildContact({ displayName: "Zoë O'Brien", phoneE164: '+442079460958' });
const soren = buildContact({ displayName: 'Søren Kjær', phoneE164: '+12025550102' });
const dana = buildContact({ displayName: 'Dana Reyes', phoneE164: '+12025550101' });

async function createSearchApp() {
  const app = await createTestApp();
  const buildCallWith = (contact, dayOffset: number, summary: string) =>
    buildCall({
      contactId: contact?.id ?? null,
      startedAt: getInstant(dayOffset, '09:00'),
      summary,
    });
  await app.seedRecords({
    contacts: [zoe, soren, dana],
    calls: [
      buildCallWith(zoe, -1, 'Dana will send 100% of the deposit.'),
      buildCallWith(null, -2, 'First private call.'),
      buildCallWith(null, -3, 'Second private call.'),
      ...[-4, -5, -6].map((dayOffset) => buildCallWith(dana, dayOffset, 'Asked about parking.')),
      buildCallWith(dana, -7, 'Agreed to meet at the café.'),
      buildCallWith(soren, -8, 'Asked about the garden.'),
    ],
  });
  return app;
}

async function searchCalls(searchText: string, limit = 10) {
  return (await createSearchApp()).services.calls.listCallGroups({ searchText, limit });
}

const listNames = (groups) => groups.map(({ contact }) => contact?.displayName ?? null);

it('groups calls by contact, newest first, with each withheld call on its own', async () => {
  const groups = await searchCalls('');

  expect(listNames(groups)).toEqual([
    zoe.displayName,
    null,
    null,
    dana.displayName,
    soren.displayName,
  ]);
  expect(groups.map(({ calls }) => calls.length)).toEqual([1, 1, 1, 3, 1]);
});

it('limits the number of groups', async () => {
  expect(await searchCalls('', 4)).toHaveLength(4);
});

it.each([
  ['zoe', zoe],
  ['OBRIEN zoë', zoe],
  ['o’brien', zoe],
  ['soren kjaer', soren],
  ['020 7946', zoe],
  ['+44 (0)20 7946', zoe],
  ['011 44 20 7946 0958', zoe],
  ['(202) 555-0102', soren],
  ['0102', soren],
  ['Reyse', dana],
  ['dana reies', dana],
  ['100%', zoe],
])('finds a contact by %j', async (searchText, contact) => {
  expect(listNames(await searchCalls(searchText))).toEqual([contact.displayName]);
});

it('lists only the calls whose summary matches', async () => {
  expect(await searchCalls('cafe')).toMatchObject([
    { calls: [{ summary: 'Agreed to meet at the café.' }] },
  ]);
});

it('combines a name with a word of a summary', async () => {
  expect(listNames(await searchCalls('soren asked'))).toEqual([soren.displayName]);
});

it('lists a matching name before a newer matching summary', async () => {
  expect(listNames(await searchCalls('dana'))).toEqual([dana.displayName, zoe.displayName]);
});

it.each(['xylophone', "'; DROP TABLE calls; --", 'word '.repeat(2000)])(
  'finds nothing for unrelated text %#',
  async (searchText) => {
    expect(await searchCalls(searchText)).toEqual([]);
  },
);

it('finds a contact for a picker despite a typo', async () => {
  const { services } = await createSearchApp();

  expect(await services.contacts.searchContacts({ searchText: 'sorne', limit: 5 })).toEqual([
    soren,
  ]);
});
