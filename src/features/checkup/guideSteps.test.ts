import { EMPTY_RESPONSES } from '../../../test/fixtures/checkup';
import { AREAS, SOCIAL_APPS } from '../../content/checkup/areas';
import { GUIDE_IDS, GUIDES } from '../../content/checkup/guides/guides';
import { QUESTIONS } from '../../content/checkup/questions';
import { differsByPlatform, listGuideSteps } from './guideSteps';
import { listPromptIds } from './responses';

test('a step for the other platform is omitted', () => {
  const titles = listGuideSteps(GUIDES.theftProtection, 'android').map((step) => step.title);
  expect(titles).toEqual(['Turn on Find Hub', 'Turn on theft protection', 'Switch on backups']);
});

test('a menu path for the other platform is omitted', () => {
  const [firstStep] = listGuideSteps(GUIDES.screenLock, 'ios');
  expect(firstStep?.menuPaths).toEqual([
    { platform: 'ios', items: ['Settings', 'Face ID & Passcode'] },
  ]);
});

test('a guide differs by platform only if a step or a menu path names one', () => {
  const guides = [GUIDES.simPin, GUIDES.screenLock, GUIDES.whatsapp];
  expect(guides.map(differsByPlatform)).toEqual([true, true, false]);
});

describe('content', () => {
  test.each(['ios', 'android'] as const)('every guide has at least two steps on %s', (platform) => {
    expect(GUIDE_IDS.filter((id) => listGuideSteps(GUIDES[id], platform).length < 2)).toEqual([]);
  });

  test('every guide has a source', () => {
    expect(GUIDE_IDS.filter((id) => GUIDES[id].sourceIds.length === 0)).toEqual([]);
  });

  test('every web link uses HTTPS', () => {
    const links = GUIDE_IDS.flatMap((id) => GUIDES[id].steps.flatMap((step) => step.links ?? []));
    expect(links.filter((link) => link.kind === 'web' && !link.url.startsWith('https://'))).toEqual(
      [],
    );
  });

  test('every social app guide gives a menu path', () => {
    expect(SOCIAL_APPS.filter((app) => !GUIDES[app].steps.some((step) => step.menuPaths))).toEqual(
      [],
    );
  });

  test('every question is fixed by a guide of its own area', () => {
    const mismatchedQuestions = Object.values(QUESTIONS).filter(
      ({ fix, area }) => fix !== 'socialAppGuides' && GUIDES[fix].area !== area,
    );
    expect(mismatchedQuestions).toEqual([]);
  });

  test.each(AREAS.filter((area) => area !== 'breaches'))('%s asks 3 to 5 questions', (area) => {
    expect([3, 4, 5]).toContain(listPromptIds(area, EMPTY_RESPONSES).length);
  });
});
