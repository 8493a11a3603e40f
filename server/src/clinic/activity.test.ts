import { addMember, createClinic, startTestServer } from '../testing';

const server = await startTestServer();
afterAll(() => server.close());

async function listActivities(client) {
  return (await client.fetchJson('GET', '/clinic/activity')).activities;
}

describe('GET /clinic/activity', () => {
  it('lists who changed the clinic and its members, newest first', async () => {
    const vet = await createClinic(server.url);
    const nurse = await addMember(vet);
    await vet.fetchJson('PUT', `/clinic/members/${nurse.user.id}`, { role: 'vet' });
    await nurse.fetchJson('PUT', '/clinic', { name: 'Hill Vets' });
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);

    expect(await listActivities(vet)).toMatchObject([
      { action: 'member_removed', actorName: 'Dr Anna Lee', memberName: 'Sam Ortiz' },
      { action: 'clinic_updated', actorName: 'Sam Ortiz' },
      { action: 'role_changed', actorName: 'Dr Anna Lee', memberName: 'Sam Ortiz', role: 'vet' },
      { action: 'member_joined', actorName: 'Sam Ortiz', role: 'staff' },
      { action: 'invite_created', actorName: 'Dr Anna Lee', role: 'staff' },
      { action: 'member_joined', actorName: 'Dr Anna Lee', role: 'vet' },
    ]);
  });

  it('continues from nextBefore', async () => {
    const vet = await createClinic(server.url);
    for (let index = 0; index < 50; index++) {
      await vet.fetchJson('PUT', '/clinic', { name: `Clinic ${index}` });
    }
    const { nextBefore } = await vet.fetchJson('GET', '/clinic/activity');

    const lastPage = await vet.fetchJson('GET', `/clinic/activity?before=${nextBefore}`);

    expect(lastPage).toMatchObject({ activities: [{ action: 'member_joined' }], nextBefore: null });
  });

  it('refuses staff', async () => {
    const nurse = await addMember(await createClinic(server.url));

    expect((await nurse.sendRequest('GET', '/clinic/activity')).status).toBe(403);
  });
});
