import type { LinearModel, Models } from './linearModel';
import storedModels from './weights.gen.json';

/** A model as stored. Each group pairs a weight with its feature names, separated by `|`. */
export interface StoredModel {
  bias: number;
  groups: { weight: number; names: string }[];
}

function decodeModel({ bias, groups }: StoredModel): LinearModel {
  const weights = new Map<string, number>();
  for (const { weight, names } of groups) {
    names.split('|').forEach((name) => weights.set(name, weight));
  }
  return { bias, weights };
}

let models: Models | undefined;

/** Decodes the bundled weights on first use, which keeps the work out of the app's start-up. */
export function loadModels(): Models {
  models ??= { text: decodeModel(storedModels.text), link: decodeModel(storedModels.link) };
  return models;
}
