import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AudioImportScreen } from '@/screens/audioImport/AudioImportScreen';
import { CardiacEntryScreen } from '@/screens/cardiacEntry/CardiacEntryScreen';
import { CardiacRecordScreen } from '@/screens/cardiacRecord/CardiacRecordScreen';
import { CompareScreen } from '@/screens/compare/CompareScreen';
import { EditVisitScreen } from '@/screens/editVisit/EditVisitScreen';
import { ExamFindingsScreen } from '@/screens/examFindings/ExamFindingsScreen';
import { GuidedExamScreen } from '@/screens/guidedExam/GuidedExamScreen';
import { ListenScreen } from '@/screens/listen/ListenScreen';
import { ListenResultScreen } from '@/screens/listenResult/ListenResultScreen';
import { PatientDetailScreen } from '@/screens/patientDetail/PatientDetailScreen';
import { PatientFormScreen } from '@/screens/patientForm/PatientFormScreen';
import { PatientImportScreen } from '@/screens/patientImport/PatientImportScreen';
import { PatientsScreen } from '@/screens/patients/PatientsScreen';
import { RecordScreen } from '@/screens/record/RecordScreen';
import { ReportBuilderScreen } from '@/screens/reportBuilder/ReportBuilderScreen';
import { AnalysisResultScreen } from '@/screens/result/AnalysisResultScreen';
import { ReviewRecordingScreen } from '@/screens/reviewRecording/ReviewRecordingScreen';
import { AboutAnalysisScreen } from '@/screens/settings/AboutAnalysisScreen';
import { ActivityScreen } from '@/screens/settings/ActivityScreen';
import { ClinicScreen } from '@/screens/settings/ClinicScreen';
import { MembersScreen } from '@/screens/settings/MembersScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { SecondOpinionsScreen } from '@/screens/settings/SecondOpinionsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StethoscopeScreen } from '@/screens/stethoscope/StethoscopeScreen';
import { VisitDetailScreen } from '@/screens/visitDetail/VisitDetailScreen';
import { useTheme } from '@/theme/useTheme';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** On iOS 26 a right swipe anywhere goes back by default, over sliders and scrubbers too. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

interface RootNavigatorProps {
  initialState?: InitialState;
}

export function RootNavigator({ initialState }: RootNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Patients" component={PatientsScreen} />
        <Stack.Screen name="PatientForm" component={PatientFormScreen} />
        <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
        <Stack.Screen name="PatientImport" component={PatientImportScreen} />
        <Stack.Screen name="CardiacRecord" component={CardiacRecordScreen} />
        <Stack.Screen name="CardiacEntry" component={CardiacEntryScreen} />
        <Stack.Screen name="Stethoscope" component={StethoscopeScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="GuidedExam" component={GuidedExamScreen} />
        <Stack.Screen name="Listen" component={ListenScreen} />
        <Stack.Screen name="ListenResult" component={ListenResultScreen} />
        <Stack.Screen name="AudioImport" component={AudioImportScreen} />
        <Stack.Screen name="ReviewRecording" component={ReviewRecordingScreen} />
        <Stack.Screen name="AnalysisResult" component={AnalysisResultScreen} />
        <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
        <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="EditVisit" component={EditVisitScreen} />
        <Stack.Screen name="ExamFindings" component={ExamFindingsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Clinic" component={ClinicScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="SecondOpinions" component={SecondOpinionsScreen} />
        <Stack.Screen name="AboutAnalysis" component={AboutAnalysisScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
