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
function createMeasurement(audibleGrade, timing = 'systolic') {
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
    segmenterMurmurLogit: toLogit(audibleGrade >= 1),
    maxPartLogit: toLogit(audibleGrade >= 1),
    logits: {
      atLeastGrade1: toLogit(audibleGrade >= 1),
      atLeastGrade2: toLogit(audibleGrade >= 2),
      atLeastGrade3: toLogit(audibleGrade >= 3),
      continuous: toLogit(timing === 'continuous'),
      diastolic: toLogit(timing === 'diastolic'),
    },
  };
}

/** Returns a certain murmur that is offsetDb louder than the boundary of grades 2 and 3. */
function createBorderlineMeasurement(offsetDb) {
  const { slope, intercept } = MODEL_CALIBRATION.loudnessModel;
  return { ...createMeasurement(2), loudnessDb: -intercept / slope + offsetDb };
}

function createFaintMeasurement(atLeastGrade1, timing) {
  const measurement = createMeasurement(1, timing);
  return { ...measurement, logits: { ...measurement.logits, atLeastGrade1 } };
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

  it.each([
    ['noise', 4, { isDenoised: true }],
    ['weak_beats', 0, { heartbeatLogit: 3 }],
    ['weak_beats', 2, { hasDoubtfulBeats: true }],
    ['limited_bandwidth', 0, { heartbeatLogit: 3, hasLimitedBandwidth: true }],
    ['inconsistent', 2, { hasNormalStretch: true }],
    ['inconsistent', 0, { maxPartLogit: 1 }],
  ])('gives the reason %s for grade %i with %o', (lowConfidenceReason, levineGrade, overrides) => {
    const measurement = { ...createMeasurement(levineGrade), ...overrides };

    expect(createResponse(measurement, createInputs())).toMatchObject({
      levineGrade,
      confidence: 0.59,
      lowConfidenceReason,
    });
  });

  it.each([
    ['noise', { systolicFloorDb: -10 }],
    ['weak_beats', { soundImbalanceDb: 20 }],
    ['breathing', { hasBreathNoise: true }],
  ])('gives the reason %s when %o may mask a murmur', (expectedReason, overrides) => {
    const logit = MODEL_CALIBRATION.maxNormalLogit - 1;
    const measurement = { ...createFaintMeasurement(logit), maxPartLogit: logit, ...overrides };

    expect(createResponse(measurement, createInputs()).lowConfidenceReason).toBe(expectedReason);
  });

  it.each([
    ['borderline', { systolicFloorDb: -10 }],
    ['breathing', { hasBreathNoise: true }],
  ])('gives the reason %s when %o may hide that a murmur is loud', (expectedReason, overrides) => {
    const measurement = { ...createMeasurement(2), ...overrides };
    measurement.logits.atLeastGrade3 = -0.5;

    expect(createResponse(measurement, createInputs()).lowConfidenceReason).toBe(expectedReason);
  });

  it('has low confidence in a faint murmur that the segmenter does not confirm', () => {
    const measurement = { ...createFaintMeasurement(1.5), segmenterMurmurLogit: 0 };

    expect(createResponse(measurement, createInputs()).lowConfidenceReason).toBe('borderline');
  });

  it.each([0, 4])('stays confident in an unambiguous grade %i under breath noise', (grade) => {
    const measurement = { ...createMeasurement(grade), hasBreathNoise: true };

    expect(createResponse(measurement, createInputs()).lowConfidenceReason).toBeUndefined();
  });

  it.each([
    [0, MODEL_CALIBRATION.maxNormalLogit + 0.1],
    [1, MODEL_CALIBRATION.minCertainMurmurLogit - 0.1],
  ])('gives grade %i low confidence near the murmur threshold', (levineGrade, logit) => {
    expect(createResponse(createFaintMeasurement(logit), createInputs())).toMatchObject({
      levineGrade,
      lowConfidenceReason: 'borderline',
    });
  });

  it.each([
    ['systolic', 0],
    ['diastolic', 1],
  ])('grades a %s sound just under the murmur threshold as %i', (timing, expectedGrade) => {
    const measurement = createFaintMeasurement(MODEL_CALIBRATION.murmurThreshold - 0.1, timing);

    expect(createResponse(measurement, createInputs()).levineGrade).toBe(expectedGrade);
  });

  it('attributes a diastolic murmur to another cause', () => {
    const response = createResponse(createMeasurement(2, 'diastolic'), createInputs());

    expect(response).toMatchObject({ murmurTiming: 'diastolic', etiology: 'other' });
  });

  it('attributes a continuous murmur to a congenital shunt', () => {
    const response = createResponse(createMeasurement(3, 'continuous'), createInputs());

    expect(response).toMatchObject({ murmurTiming: 'continuous', etiology: 'congenital_shunt' });
  });

  it('reports no timing when there is no murmur', () => {
    expect(createResponse(createMeasurement(0, 'continuous'), createInputs())).toMatchObject({
      levineGrade: 0,
      murmurTiming: undefined,
    });
  });

  it.each([0, 2, 4])('limits the confidence of an unambiguous grade %i to 0.93', (grade) => {
    expect(createResponse(createMeasurement(grade), createInputs()).confidence).toBe(0.93);
  });

  it('has low confidence when a certain murmur lies between soft and loud', () => {
    expect(createResponse(createBorderlineMeasurement(0), createInputs()).lowConfidenceReason).toBe(
      'borderline',
    );
  });

  it('gives a reason for a confidence between 0.59 and 0.6', () => {
    const offsetDb = Math.log(0.595 / 0.405) / MODEL_CALIBRATION.loudnessModel.slope;

    expect(createResponse(createBorderlineMeasurement(offsetDb), createInputs())).toMatchObject({
      confidence: expect.closeTo(0.595, 3),
      lowConfidenceReason: 'borderline',
    });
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
});
