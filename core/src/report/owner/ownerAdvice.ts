interface NextStep {
  /** May contain {name}. Each text fits one line of half the page. */
  title: string;
  detail: string;
}

export interface OwnerAdvice {
  summary: string;
  steps: NextStep[];
}

const COUNT_BREATHS: NextStep = {
  title: 'Count {name}’s sleeping breaths',
  detail: 'One rise and fall of the chest is one breath.',
};
const COUNT_BREATHS_DAILY: NextStep = {
  title: COUNT_BREATHS.title,
  detail: 'Every day. One rise and fall is one breath.',
};
const REPORT_CHANGES: NextStep = {
  title: 'Tell us about any change',
  detail: 'Such as coughing or tiring on walks.',
};
const REPORT_YOUNG_DOG_CHANGES: NextStep = {
  title: REPORT_CHANGES.title,
  detail: 'Such as slow growth, fainting or tiring in play.',
};
const FOLLOW_TREATMENT: NextStep = {
  title: 'Give any medicine as prescribed',
  detail: 'Never stop or change it without asking us.',
};
const LISTEN_AT_CHECKUPS: NextStep = {
  title: 'Keep up regular check-ups',
  detail: 'We will listen again each time.',
};

const HEART_FAILURE_STEPS: NextStep[] = [
  FOLLOW_TREATMENT,
  { title: 'Keep every recheck', detail: 'Scans and blood tests guide the treatment.' },
  COUNT_BREATHS_DAILY,
];

const REPEAT_EXAM_STEPS: NextStep[] = [
  { title: 'Let us listen again', detail: 'A calm dog in a quiet room gives a clear sound.' },
  COUNT_BREATHS,
  REPORT_CHANGES,
];

const SCAN_STEPS: NextStep[] = [
  { title: 'Book a heart scan', detail: 'It shows the cause and the size of the heart.' },
  COUNT_BREATHS,
  REPORT_CHANGES,
];

const STAGE_B2_STEPS: NextStep[] = [
  {
    title: 'Book a heart scan or X-ray',
    detail: 'If the heart is enlarged, medicine can help.',
  },
  COUNT_BREATHS,
  REPORT_CHANGES,
];

/** No text names a drug, and none calls a heart healthy: a recording cannot show that. */
export const OWNER_ADVICE = {
  ungraded: {
    summary:
      'We do not have a graded recording from this visit, so we cannot say whether there is a murmur.',
    steps: REPEAT_EXAM_STEPS,
  },
  outOfDate: {
    summary:
      'Some details changed after we analyzed the recording. We need to check it again before we give you a result.',
    steps: [
      { title: 'Ask us for the updated report', detail: 'We can check the same recording again.' },
      COUNT_BREATHS,
      REPORT_CHANGES,
    ],
  },
  noMurmur: {
    summary:
      'We heard no extra sound in the heartbeat. Some heart conditions make no murmur, so this does not rule out heart disease.',
    steps: [LISTEN_AT_CHECKUPS, COUNT_BREATHS, REPORT_CHANGES],
  },
  mitralNotAssessed: {
    summary:
      'We have no result from the spot where most murmurs in dogs are heard, so we cannot rule out a murmur or heart disease.',
    steps: REPEAT_EXAM_STEPS,
  },
  innocentPuppy: {
    summary:
      'Murmurs like this are common in puppies and often fade as they grow. If it stays or gets louder, a scan will tell us more.',
    steps: [
      {
        title: 'Let us listen again in 3 to 4 weeks',
        detail: 'Many of these fade by 6 months of age.',
      },
      { title: 'Book a heart scan if it stays', detail: 'Or sooner, if the murmur gets louder.' },
      REPORT_YOUNG_DOG_CHANGES,
    ],
  },
  persistentFlow: {
    summary:
      'This may be a flow murmur, made by blood moving quickly through the heart. Only a scan can confirm that.',
    steps: [
      { title: 'Ask us about a heart scan', detail: 'It can rule out other causes.' },
      LISTEN_AT_CHECKUPS,
      REPORT_CHANGES,
    ],
  },
  congenital: {
    summary:
      'This murmur may come from a heart condition present since birth. Some of these can be treated when found early, so a scan matters.',
    steps: [
      { title: 'Book a heart scan soon', detail: 'We may refer you to a heart specialist.' },
      COUNT_BREATHS,
      REPORT_YOUNG_DOG_CHANGES,
    ],
  },
  B1: {
    summary:
      'The murmur probably comes from a leaky heart valve. At this stage the heart is usually a normal size, which a scan can confirm.',
    steps: [
      { title: 'Ask us about a heart scan or X-ray', detail: 'It shows the size of the heart.' },
      {
        title: 'Let us listen again in 6 to 12 months',
        detail: 'A murmur can get louder over time.',
      },
      REPORT_CHANGES,
    ],
  },
  B2: {
    summary: 'The murmur is loud enough that the heart may be enlarged.\nA scan will tell us more.',
    steps: STAGE_B2_STEPS,
  },
  softB2: {
    summary: 'The murmur is soft, but the heart may still be enlarged.\nA scan will tell us more.',
    steps: STAGE_B2_STEPS,
  },
  C: {
    summary:
      'A leaky valve has probably led to heart failure, when fluid builds up in the lungs. With treatment, many dogs feel much better.',
    steps: HEART_FAILURE_STEPS,
  },
  D: {
    summary:
      'The heart failure is no longer controlled by the usual treatment. We will plan the next steps with you, with comfort first.',
    steps: [
      {
        title: 'Talk to us soon about the options',
        detail: 'A heart specialist may be able to help.',
      },
      FOLLOW_TREATMENT,
      COUNT_BREATHS_DAILY,
    ],
  },
  indeterminate: {
    summary:
      'The sound alone cannot tell us how much this murmur matters, however loud or soft it is. A scan will tell us more.',
    steps: SCAN_STEPS,
  },
  ungradedThrill: {
    summary:
      'We felt a vibration on the chest at a spot where we have no grade. That usually means a loud murmur, so a scan matters.',
    steps: SCAN_STEPS,
  },
  heartFailure: {
    summary:
      'Your dog has, or has had, heart failure. A recording cannot show how well it is controlled, so treatment and rechecks still matter.',
    steps: HEART_FAILURE_STEPS,
  },
} satisfies Record<string, OwnerAdvice>;
