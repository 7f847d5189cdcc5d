import { checkEmails, createProfile } from '../../support/breachSetup';
import type { Scenes } from '../scene';

const NAMES = ['Nan', 'Alex', 'Jo', 'Great-aunt Wilhelmina Featherstonehaugh-Cholmondeley', 'Kit'];

export const scenes: Scenes = {
  async creation({ launch }) {
    const app = await launch();
    await app.press('Profiles');
    await app.capture('empty');
    await app.press('Add a profile');
    await app.capture('form');
    await app.press('Someone I look after', 'radio');
    await app.press('Save profile');
    await app.capture('form-errors');
    await app.fill('Name', 'Nan');
    await app.press('They’ve agreed', 'checkbox');
    await app.press('Save profile');
    await app.waitForText('No emails yet');
    await app.capture('profile-without-emails');
    await app.press('Delete profile');
    await app.capture('delete');
  },

  async limit({ launch }) {
    const profiles = ['Sam', ...NAMES].map((displayName, index) => ({
      id: index === 0 ? 'own' : `profile-${index}`,
      displayName,
      isAdult: displayName !== 'Kit',
      createdAt: `2027-01-0${index + 1}T09:00:00Z`,
    }));
    const app = await launch({ records: { profiles } });
    await app.press('Profiles');
    await app.capture('list');
    await app.press('Add a profile');
    await app.capture('plan-prompt');
  },

  async emails({ startServer, launch }) {
    const account = await (await startServer()).signIn('sam@example.com');
    const { emailIds } = await createProfile(account, 'Sam', [
      'sam@example.com',
      'clean@example.com',
    ]);
    await createProfile(account, 'Nan', [], { managed: true });
    await checkEmails(account, emailIds);
    const app = await launch({ account });
    await app.press('Profiles');
    await app.press('Sam (you)');
    await app.press('Add an email');
    await app.capture('add-email');
    await app.press('Whose email is it?');
    await app.capture('add-email-owner');
    await app.press('Sam (you)', 'radio');
    await app.fill('Email address', 'samantha.featherstonehaugh+newsletters@mail.example.co.uk');
    await app.press('This address is mine', 'checkbox');
    await app.press('Add email');
    await app.waitForText('Not checked yet');
    await app.capture('profile');
    await app.press('Add an email');
    await app.capture('email-limit');
  },
};
