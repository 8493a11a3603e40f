import { IMAGING_NOTE } from '@thrum/core/clinical';

interface AboutSection {
  label: string;
  entries: { title: string; text: string }[];
}

export const ABOUT_ANALYSIS_SECTIONS: AboutSection[] = [
  {
    label: 'How it works',
    entries: [
      {
        title: 'Grade and heart rate',
        text: 'A neural network finds each beat and listens for a murmur. Grade 4 is louder than the heart sounds. Grades 5 and 6 need a thrill, which you enter as an exam finding.',
      },
      {
        title: 'Cause and stage',
        text: 'Fixed rules combine the grade, timing and site with age, weight and heart failure. Stages follow the ACVIM guideline for myxomatous mitral valve disease (MMVD).',
      },
      {
        title: 'Confidence',
        text: 'The estimated chance that the class is right: no murmur, grade 1–2, or grade 3 and louder. Gain and filter never change a result.',
      },
      {
        title: 'What it learned from',
        text: 'Human heart sounds, mostly of children, reshaped to canine heart rates and rhythms.',
      },
    ],
  },
  {
    label: 'Limits',
    entries: [
      { title: 'Not a diagnosis', text: IMAGING_NOTE },
      {
        title: 'No murmur is not a healthy heart',
        text: 'Soft murmurs can be missed, and some heart conditions make none. Thrum does not detect gallop sounds or clicks.',
      },
      {
        title: 'Rhythm is not an ECG',
        text: 'It comes from the time between heart sounds, and names no arrhythmia.',
      },
      {
        title: 'Large dogs',
        text: 'The evidence that links loudness to stage covers dogs up to 20 kg, or 44 lb (Ljungvall et al. 2014).',
      },
    ],
  },
  {
    label: 'Data credits',
    entries: [
      {
        title: 'CirCor DigiScope',
        text: 'Contains information from The CirCor DigiScope Phonocardiogram Dataset (Oliveira et al., PhysioNet), which is made available under the ODC Attribution License.',
      },
      { title: 'PhysioNet/CinC Challenge 2016', text: 'Liu et al., ODC Attribution License.' },
      {
        title: 'Background sounds',
        text: 'ESC-10 (Piczak 2015), CC BY 3.0. Breath sounds from SPRSound (Zhang et al. 2022), CC BY 4.0.',
      },
    ],
  },
];
