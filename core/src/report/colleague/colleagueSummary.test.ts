import { createContentFixture } from '../../testing/contentFixture';
import { suggestColleagueSummary } from './colleagueSummary';

describe('suggestColleagueSummary', () => {
  it.each([
    ['heart failure', { visit: { heartFailure: 'current_or_past' } }],
    ['a thrill at an ungraded site', { secondRecording: { precordialThrill: 'palpable' } }],
  ])('advises imaging for no murmur with %s', (_caseName, overrides) => {
    const content = createContentFixture({ analysis: { murmurPresent: false }, ...overrides });

    expect(suggestColleagueSummary(content)).toContain('Echocardiography advised.');
  });

  it('mentions a continuous murmur that is not the loudest', () => {
    const analysis = { levineGrade: 2, murmurTiming: 'continuous' };
    const content = createContentFixture({ secondRecording: { site: 'pulmonic', analysis } });

    expect(suggestColleagueSummary(content)).toContain('a continuous murmur at the pulmonic site');
  });
});
