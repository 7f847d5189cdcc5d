import {
  WEIGHT_SCALE,
  type Features,
  type LinearModel,
} from '../../src/features/messageCheck/model/linearModel';

export interface Sample {
  features: Features;
  isScam: boolean;
  weight: number;
}

export interface FitOptions {
  /** The strength of the L2 penalty. */
  regularization: number;
  /** A feature in fewer samples is dropped, which also keeps names and rare words out. */
  minSampleCount: number;
  maxFeatureCount: number;
}

const ITERATION_COUNT = 120;
const LEARNING_RATE = 0.3;
const MOMENTUM_DECAY = 0.9;
const VARIANCE_DECAY = 0.99;
const BIAS_INDEX = 0;

interface FeatureStatistics {
  name: string;
  sampleCount: number;
  /** The L2 penalty on the feature's weight is divided by the square of this. */
  scale: number;
}

/** Scales each feature by its naive Bayes log-ratio, as Wang and Manning's NBSVM does. */
function measureFeatures(samples: Sample[]): FeatureStatistics[] {
  const countsByName = new Map<string, { scam: number; genuine: number }>();
  for (const { features, isScam } of samples) {
    for (const name of features.keys()) {
      const counts = countsByName.get(name) ?? { scam: 0, genuine: 0 };
      counts[isScam ? 'scam' : 'genuine'] += 1;
      countsByName.set(name, counts);
    }
  }
  const scamCount = samples.filter(({ isScam }) => isScam).length;
  const priorOdds = scamCount / (samples.length - scamCount);
  return [...countsByName].map(([name, { scam, genuine }]) => ({
    name,
    sampleCount: scam + genuine,
    scale: (1 + Math.abs(Math.log((scam + 1) / (genuine + 1) / priorOdds))) / 2,
  }));
}

/** Minimises the weighted logistic loss with full-batch Adam, which is deterministic. */
function fitWeights(
  samples: Sample[],
  statistics: FeatureStatistics[],
  regularization: number,
): Float64Array {
  const indexByName = new Map(statistics.map(({ name }, index) => [name, index + 1]));
  // The bias comes first and has no penalty.
  const penalties = [0, ...statistics.map(({ scale }) => regularization / scale ** 2)];
  const rows = samples.map(({ features, isScam, weight }) => {
    const entries = [...features].filter(([name]) => indexByName.has(name));
    return {
      indexes: Int32Array.from([
        BIAS_INDEX,
        ...entries.map(([name]) => indexByName.get(name) ?? 0),
      ]),
      values: Float64Array.from([1, ...entries.map(([, value]) => value)]),
      target: Number(isScam),
      weight,
    };
  });
  const weights = new Float64Array(penalties.length);
  const momentums = new Float64Array(weights.length);
  const variances = new Float64Array(weights.length);

  for (let iteration = 1; iteration <= ITERATION_COUNT; iteration++) {
    const gradients = weights.map((weight, index) => weight * (penalties[index] ?? 0));
    for (const { indexes, values, target, weight } of rows) {
      let score = 0;
      for (let entry = 0; entry < indexes.length; entry++) {
        score += (weights[indexes[entry] ?? 0] ?? 0) * (values[entry] ?? 0);
      }
      const error = weight * (1 / (1 + Math.exp(-score)) - target);
      for (let entry = 0; entry < indexes.length; entry++) {
        const index = indexes[entry] ?? 0;
        gradients[index] = (gradients[index] ?? 0) + error * (values[entry] ?? 0);
      }
    }

    const stepSize = LEARNING_RATE * (1 - iteration / (ITERATION_COUNT + 1));
    const varianceCorrection = 1 - VARIANCE_DECAY ** iteration;
    gradients.forEach((gradient, index) => {
      const momentum = MOMENTUM_DECAY * (momentums[index] ?? 0) + (1 - MOMENTUM_DECAY) * gradient;
      const variance =
        VARIANCE_DECAY * (variances[index] ?? 0) + (1 - VARIANCE_DECAY) * gradient ** 2;
      momentums[index] = momentum;
      variances[index] = variance;
      weights[index] =
        (weights[index] ?? 0) -
        (stepSize * momentum) / (Math.sqrt(variance / varianceCorrection) + 1e-8);
    });
  }
  return weights;
}

/** Fits a logistic regression, keeps its most influential features, and fits those again. */
export function fitLinearModel(samples: Sample[], options: FitOptions): LinearModel {
  const candidates = measureFeatures(samples).filter(
    ({ sampleCount }) => sampleCount >= options.minSampleCount,
  );
  const candidateWeights = fitWeights(samples, candidates, options.regularization);
  const selected = candidates
    .map((feature, index) => ({
      ...feature,
      influence: Math.abs(candidateWeights[index + 1] ?? 0) * feature.sampleCount ** 0.25,
    }))
    .sort((left, right) => right.influence - left.influence)
    .slice(0, options.maxFeatureCount);
  const weights = fitWeights(samples, selected, options.regularization);

  const quantize = (index: number) => Math.round((weights[index] ?? 0) * WEIGHT_SCALE);
  return {
    bias: quantize(BIAS_INDEX),
    weights: new Map(selected.map(({ name }, index) => [name, quantize(index + 1)])),
  };
}
