import type { Diagnosis } from '../../records';

/** What an owner is told about one kind of result. No text names a drug or calls a heart healthy. */
export interface OwnerTopic {
  /** May contain {name}. Without one, the headline describes the murmur. */
  headline?: string;
  summary: string;
  /** The text up to the first full stop of each is set in bold. */
  steps: string[];
}

export const SCAN_STEP =
  'Book a heart scan. An ultrasound shows the cause and the size of the heart.';
export const EARLY_SCAN_STEP = 'Book a heart scan soon. We may refer you to a heart specialist.';
export const OPTIONAL_SCAN_STEP = 'Ask us about a heart scan. It is the only way to be sure.';
const CHECKUP_STEP = 'Keep up regular check-ups. We will listen again each time.';
const LISTEN_AGAIN_STEP = 'Let us listen again. A calm dog in a quiet room gives a clear sound.';
const TALK_STEP = 'Talk to us about the findings above. We will agree on the next test with you.';
const BREATHS_STEP = 'Count breaths during sleep. One rise and fall of the chest is one breath.';

export const OWNER_TOPICS = {
  ungraded: {
    headline: 'No result for {name} yet',
    summary: 'We do not have a graded recording from this visit.',
    steps: [LISTEN_AGAIN_STEP],
  },
  incomplete: {
    headline: '{name}’s result is incomplete',
    summary: 'We still need a clear result from another spot on the chest.',
    steps: [LISTEN_AGAIN_STEP],
  },
  otherFinding: {
    headline: '{name}’s heart needs a closer look',
    summary: 'The recording has no murmur in it, but we found something else to follow up.',
    steps: [TALK_STEP],
  },
  thrill: {
    headline: '{name}’s heart needs a closer look',
    summary: 'We felt a vibration on the chest, which usually goes with a loud murmur.',
    steps: [LISTEN_AGAIN_STEP, SCAN_STEP],
  },
  clear: {
    headline: 'No murmur heard for {name}',
    summary: 'We heard no extra sound in the heartbeat.',
    steps: [CHECKUP_STEP],
  },
  followUp: {
    headline: 'Following up {name}’s heart',
    summary: 'This check is part of your dog’s ongoing heart care.',
    steps: [],
  },
  severalDiseases: {
    headline: 'Following up {name}’s heart',
    summary: 'Your dog has more than one heart condition. We follow them together.',
    steps: [],
  },
  heartFailure: {
    headline: 'Following up {name}’s heart failure',
    summary: 'Heart failure means that the heart cannot keep up, so fluid can build up.',
    steps: [],
  },
  refractoryHeartFailure: {
    headline: 'Following up {name}’s heart failure',
    summary: 'The usual treatment is no longer controlling the heart failure.',
    steps: ['Talk to us soon about the options. We will plan them with you, with comfort first.'],
  },
  puppyFlow: {
    summary: 'Soft murmurs like this are common in puppies.\nThey often fade as the puppy grows.',
    steps: [
      'Let us listen again in a few weeks. Many of these fade by 6 months of age.',
      'Ask us about a heart scan if it stays. Ask sooner if it gets louder.',
    ],
  },
  flow: {
    summary: 'This may be a flow murmur, made by blood moving quickly through the heart.',
    steps: [OPTIONAL_SCAN_STEP, CHECKUP_STEP],
  },
  puppyBaseNotAssessed: {
    summary: 'We need to listen at the top of the heart before we can say what it may mean.',
    steps: [LISTEN_AGAIN_STEP],
  },
  congenital: {
    summary:
      'This murmur may come from a heart condition present since birth. Some of these can be treated when found early.',
    steps: [EARLY_SCAN_STEP],
  },
  basilar: {
    summary:
      'The murmur is loudest at the top of the heart, where blood flows out. A narrow outlet is one possible cause.',
    steps: [EARLY_SCAN_STEP],
  },
  diastolic: {
    summary:
      'We heard a murmur while the heart refills between beats. That is uncommon, and needs a closer look.',
    steps: [EARLY_SCAN_STEP],
  },
  youngDog: {
    summary:
      'Valves rarely wear at this age, so a murmur in a young dog has other possible causes.',
    steps: [SCAN_STEP],
  },
  softMitral: {
    summary:
      'The murmur probably comes from a leaky heart valve. In most small dogs with a murmur this soft, the heart is not enlarged.',
    steps: [OPTIONAL_SCAN_STEP, 'Keep up regular check-ups. A murmur can get louder over time.'],
  },
  possibleEnlargement: {
    summary: 'The murmur probably comes from a leaky heart valve, and the heart may be enlarged.',
    steps: [SCAN_STEP, BREATHS_STEP],
  },
  unexplained: {
    summary: 'A murmur is an extra sound in the heartbeat.\nThis one has several possible causes.',
    steps: [SCAN_STEP],
  },
  enlargedHeart: {
    headline: '{name} has an enlarged heart',
    summary: 'A leaky valve has made the heart larger.',
    steps: [],
  },
} satisfies Record<string, OwnerTopic>;

/** name is null where the vet's own words name the disease. */
export const DIAGNOSIS_TOPICS: Record<Diagnosis, OwnerTopic & { name: string | null }> = {
  mmvd: {
    name: 'Leaky mitral valve (MMVD)',
    headline: '{name} has a leaky heart valve',
    summary: 'A worn valve lets some blood flow backward with each beat.',
    steps: [],
  },
  dilated_cardiomyopathy: {
    name: 'Weak heart muscle (dilated cardiomyopathy)',
    headline: '{name} has a weak heart muscle',
    summary: 'The heart muscle pumps less strongly than it should.',
    steps: [],
  },
  subaortic_stenosis: {
    name: 'Narrow outlet to the body (subaortic stenosis)',
    headline: '{name} has a narrow heart outlet',
    summary: 'The way out of the heart to the body is narrow, so the heart works harder.',
    steps: [],
  },
  pulmonic_stenosis: {
    name: 'Narrow outlet to the lungs (pulmonic stenosis)',
    headline: '{name} has a narrow heart outlet',
    summary: 'The way out of the heart to the lungs is narrow, so the heart works harder.',
    steps: [],
  },
  patent_ductus_arteriosus: {
    name: 'Open blood vessel (patent ductus arteriosus)',
    headline: 'Following up {name}’s heart',
    summary: 'A blood vessel beside the heart did not close after birth, as it should have.',
    steps: [],
  },
  ventricular_septal_defect: {
    name: 'Hole in the heart wall (ventricular septal defect)',
    headline: 'Following up {name}’s heart',
    summary: 'Your dog was born with a hole in the wall between the two pumping chambers.',
    steps: [],
  },
  innocent_murmur: {
    name: 'Innocent murmur',
    summary: 'A vet found that this murmur comes from normal blood flow.',
    steps: [CHECKUP_STEP],
  },
  no_heart_disease: {
    name: 'No heart disease found',
    summary: 'A vet looked for a heart disease behind this murmur, and found none at that time.',
    steps: [CHECKUP_STEP],
  },
  other: { ...OWNER_TOPICS.followUp, name: null },
};
