/** Feature values by name. */
export type Features = Map<string, number>;

/** A logistic regression. `bias` and `weights` are multiplied by WEIGHT_SCALE and rounded. */
export interface LinearModel {
  bias: number;
  weights: Map<string, number>;
}

export interface Models {
  text: LinearModel;
  link: LinearModel;
}

export const WEIGHT_SCALE = 20;

/** Returns the log-odds that `features` belong to a scam. */
export function computeScore(model: LinearModel, features: Features): number {
  let sum = model.bias;
  features.forEach((value, name) => {
    sum += value * (model.weights.get(name) ?? 0);
  });
  return sum / WEIGHT_SCALE;
}

/**
 * Adds `names` as a group of Euclidean length `norm`, so that long inputs do not score higher.
 * A group with fewer than `fullSize` names is shorter, so that one name cannot decide the score.
 */
export function addFeatureGroup(
  features: Features,
  names: Set<string>,
  norm: number,
  fullSize = 1,
): void {
  const value = norm / Math.sqrt(Math.max(names.size, fullSize));
  names.forEach((name) => features.set(name, value));
}
