import { html } from '@thrum/core/html';
import { renderLayout } from './renderLayout';

/** The organization that runs this server. */
export interface Operator {
  name?: string;
  /** Free text, such as an email address or a postal address. */
  contact?: string;
}

export function renderPrivacyPage({
  name = 'the organization that gave you this app',
  contact = 'ask your clinic',
}: Operator): string {
  return renderLayout(
    'Privacy',
    html`<article>
      <h1>Privacy</h1>
      <p>
        Thrum keeps your clinic’s data on your phone and on this server, which is run by ${name}.
      </p>

      <h2>What is stored</h2>
      <p>
        Your email, name and role, the time you accepted the terms, and one-way hashes of your
        password and recovery code. Your clinic’s phones keep an encrypted copy of the hashes, which
        only this server can read, in case it is restored from a backup.
      </p>
      <p>
        Your clinic’s name and contact details, its patients with any owner details that you enter,
        visits, notes, heart recordings and results. A recording can include voices in the room.
      </p>
      <p>
        A list of who reviewed or deleted records and who changed the clinic’s members. To limit
        password guessing, a hash of your network address is kept for under two hours.
      </p>

      <h2>What it is used for</h2>
      <p>
        To sign you in, analyze recordings and keep your clinic’s phones in step. Thrum has no
        advertising, analytics or tracking, and sends nothing to any other service.
      </p>

      <h2>Who can see it</h2>
      <p>
        Your clinic’s members, and those who run this server. Anyone else sees only what a member
        shares, such as a report or a second-opinion link. The app’s diagnostics hold no patient
        data, and leave your phone only when you share them.
      </p>

      <h2>Deleting it</h2>
      <p>
        Records stay until your clinic deletes them. Delete your account in the app’s Settings, or
        <a href="delete-account">on this website</a>. The last member’s account takes the clinic’s
        records with it. Otherwise they stay with the clinic, and your name stays on your work.
        Backups of this server hold deleted data until they expire.
      </p>

      <h2>Contact</h2>
      <p>For questions about your data or its backups: ${contact}</p>
    </article>`,
  );
}
