import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CardiacEntry, Site } from '@thrum/core/records';
import type { Interruption } from '@/features/recording/interruptions';
import type { CaptureSettings } from '@/features/recording/useCaptureSettings';

export type RouteParams = {
  Patients: undefined;
  /** Adds a patient when patientId is absent. */
  PatientForm: { patientId?: string };
  PatientDetail: { patientId: string };
  PatientImport: undefined;
  CardiacRecord: { patientId: string };
  /** Adds an entry when entryId is absent, dated date (YYYY-MM-DD) or else today. */
  CardiacEntry: { patientId: string; kind: CardiacEntry['kind']; entryId?: string; date?: string };
  Stethoscope: undefined;
  /** Without visitId, or with that of an earlier day, the first saved recording creates a visit. */
  Record: { patientId: string; visitId?: string; site?: Site; noiseCancel?: boolean };
  GuidedExam: { patientId: string; visitId?: string; settings: CaptureSettings };
  Listen: { site?: Site; noiseCancel?: boolean } | undefined;
  /** Shows a recording that belongs to no dog. */
  ListenResult: { recordingId: string; interruption?: Interruption };
  /** Shows one batch of the account's ImportInbox. */
  AudioImport: { batchId: string };
  ReviewRecording: { visitId: string; recordingId: string; interruption?: Interruption };
  AnalysisResult: { visitId: string; recordingId: string };
  Compare: { visitId: string; recordingId: string };
  /** With isReviewQueue, signing opens the next visit that needs review. */
  VisitDetail: { visitId: string; isReviewQueue?: boolean };
  /** Without visitId, saving creates today's visit. */
  ExamFindings: { patientId: string; visitId?: string };
  EditVisit: { visitId: string };
  /** Starts a new report when reportId is absent. */
  ReportBuilder: { visitId: string; reportId?: string };
  Settings: undefined;
  Profile: undefined;
  Clinic: undefined;
  Members: undefined;
  Activity: undefined;
  SecondOpinions: undefined;
  AboutAnalysis: undefined;
};

export type ScreenProps<TRoute extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  TRoute
>;

export function useStackNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
