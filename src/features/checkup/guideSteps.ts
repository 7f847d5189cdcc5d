import type { Guide, GuideStep, PhonePlatform } from '../../content/checkup/guides/types';

function appliesTo(platform: PhonePlatform, item: { platform?: PhonePlatform }): boolean {
  return item.platform === undefined || item.platform === platform;
}

/** Returns the steps of `guide`, and their menu paths, that apply to `platform`. */
export function listGuideSteps(guide: Guide, platform: PhonePlatform): GuideStep[] {
  return guide.steps
    .filter((step) => appliesTo(platform, step))
    .map((step) => ({
      ...step,
      menuPaths: step.menuPaths?.filter((menuPath) => appliesTo(platform, menuPath)),
    }));
}

export function differsByPlatform(guide: Guide): boolean {
  return guide.steps.some(
    (step) => step.platform ?? step.menuPaths?.some((menuPath) => menuPath.platform),
  );
}
