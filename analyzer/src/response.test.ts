import { analysisInputsSchema } from '@thrum/core/records';
import { MODEL_CALIBRATION } from './model';
import { createResponse } from './response';

function createIntervals(durationsSec, weight = 0.7) {
  let timeSec = 0;
  return new Array(10)
    .fill(durationsSec)
    .flat()
    .map((durationSec) => ({ startSec: timeSec, endSec: (timeSec += durationSec), weight }));
}

/** Returns a measurement that leaves no doubt about audibleGrade, from 0 to 4. */
function createMeasurement(audibleGrade, isContinuous = false) {
  const toLogit = (isTrue) => (isTrue ? 10 : -10);
  return {
    status: 'done',
    beats: [],
    intervals: createIntervals([0.55]),
    heartRateBpm: 110,
    murmurLevelDb: [-20, -16, -12, -5, 3][audibleGrade],
    loudnessDb: [0, 2, 4, 15, 20][audibleGrade],
    systolicFloorDb: -20,
    heartbeatLogit: 10,
    logits: {
      atLeastGrade1: toLogit(audibleGrade >= 1),
      atLeastGrade2: toLogit(audibleGrade >= 2),
      atLeastGrade3: toLogit(audibleGrade >= 3),
      continuous: toLogit(isContinuous),
    },
  };
}

/** Returns a certain murmur that is offsetDb louder than the boundary of grades 2 and 3. */
function createBorderlineMeasurement(offsetDb) {
  return { ...createMeasurement(2), loudnessDb: MODEL_CALIBRATION.loudThresholdDb + offsetDb };
}

function createInputs(overrides = {}) {
  return analysisInputsSchema.parse({ site: 'mitral', ...overrides });
}

describe('createResponse', () => {
  it.each([0, 1, 2, 3, 4])('reaches grade %i from the audio', (levineGrade) => {
    const response = createResponse(createMeasurement(levineGrade), createInputs());

    expect(response).toMatchObject({ levineGrade, murmurPresent: levineGrade > 0 });
  });

  it.each([
    ['palpable', 5],
    ['audible_off_chest', 6],
  ])('grades a murmur with a %s thrill as %i', (precordialThrill, expectedGrade) => {
    const response = createResponse(createMeasurement(3), createInputs({ precordialThrill }));

    expect(response.levineGrade).toBe(expectedGrade);
  });

  it('returns the rhythm', () => {
    expect(createResponse(createMeasurement(0), createInputs()).rhythm).toBe('regular');
  });

  it('has low confidence when fast irregular beats are hard to count', () => {
    const intervals = createIntervals([0.22, 0.3, 0.26, 0.33], 0.2);

    expect(createResponse({ ...createMeasurement(0), intervals }, createInputs())).toMatchObject({
      confidence: 0.59,
      lowConfidenceReason: 'irregular_rhythm',
    });
  });

  it('returns unreadable, not grade 0, for a thrill with no murmur', () => {
    const inputs = createInputs({ precordialThrill: 'palpable' });

    expect(createResponse(createMeasurement(0), inputs)).toEqual({
      status: 'unreadable',
      unreadableReason: 'thrill_without_murmur',
    });
  });

  it.each([
    ['unknown', 'indeterminate', 0, {}],
    ['mitral_regurgitation', 'B1', 2, {}],
    ['mitral_regurgitation', 'B2', 3, {}],
    ['mitral_regurgitation', 'C', 4, { heartFailure: 'current_or_past' }],
    ['mitral_regurgitation', 'D', 4, { heartFailure: 'refractory' }],
    ['tricuspid_regurgitation', 'indeterminate', 2, { site: 'tricuspid' }],
    ['flow_innocent', 'indeterminate', 1, { site: 'pulmonic', ageYears: 0.3 }],
    ['other', 'indeterminate', 3, { site: 'aortic' }],
  ])('reaches etiology %s with stage %s', (etiology, acvimStage, grade, inputs) => {
    const response = createResponse(createMeasurement(grade), createInputs(inputs));

    expect(response).toMatchObject({ etiology, acvimStage });
  });

  it('gives grade 0 low confidence when noise could mask a soft murmur', () => {
    const measurement = { ...createMeasurement(0), systolicFloorDb: -10 };

    expect(createResponse(measurement, createInputs()).confidence).toBeLessThan(0.6);
  });

  it('gives grade 0 low confidence when a noise gate could have removed a soft murmur', () => {
    const measurement = { ...createMeasurement(0), systolicFloorDb: -50 };

    expect(createResponse(measurement, createInputs()).confidence).toBeLessThan(0.6);
  });

  it.each([0, 4])('gives grade %i low confidence when the heartbeat is doubtful', (grade) => {
    const measurement = { ...createMeasurement(grade), heartbeatLogit: 3 };

    expect(createResponse(measurement, createInputs()).confidence).toBeLessThan(0.6);
  });

  it('returns unreadable, not grade 0, when noise could mask a loud murmur', () => {
    const measurement = { ...createMeasurement(0), systolicFloorDb: -5 };

    expect(createResponse(measurement, createInputs()).unreadableReason).toBe('too_noisy');
  });

  it('attributes a continuous murmur to a congenital shunt', () => {
    const response = createResponse(createMeasurement(3, true), createInputs());

    expect(response).toMatchObject({ murmurTiming: 'continuous', etiology: 'congenital_shunt' });
  });

  it('reports no timing when there is no murmur', () => {
    expect(createResponse(createMeasurement(0, true), createInputs())).toMatchObject({
      levineGrade: 0,
      murmurTiming: undefined,
    });
  });

  it.each([0, 2, 4])('is confident in an unambiguous grade %i', (grade) => {
    expect(createResponse(createMeasurement(grade), createInputs()).confidence).toBeGreaterThan(
      0.9,
    );
  });

  it('lowers confidence when a certain murmur lies between soft and loud', () => {
    expect(createResponse(createBorderlineMeasurement(0), createInputs()).confidence).toBeLessThan(
      0.8,
    );
  });

  it.each([
    [2, -0.1],
    [3, 0.1],
  ])('gives grade %i at %d dB from the loud threshold', (expectedGrade, offsetDb) => {
    const response = createResponse(createBorderlineMeasurement(offsetDb), createInputs());

    expect(response.levineGrade).toBe(expectedGrade);
  });

  it('never lowers the confidence of a loud murmur as its loudness rises', () => {
    const confidences = [0, 1, 2, 5].map(
      (offsetDb) =>
        createResponse(createBorderlineMeasurement(offsetDb), createInputs()).confidence,
    );

    expect(confidences).toEqual(confidences.toSorted((first, second) => first - second));
  });

  it('keeps a murmur soft when weak heart sounds make its level high', () => {
    const measurement = { ...createMeasurement(2), murmurLevelDb: -2 };

    expect(createResponse(measurement, createInputs()).levineGrade).toBe(2);
  });
});
