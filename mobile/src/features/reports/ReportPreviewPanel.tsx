import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useRequiredContext } from '@/components/hooks/useRequiredContext';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { OverlayProgressContext } from '@/components/templates/overlayContexts';
import { Screen } from '@/components/templates/Screen';
import { useServices } from '@/store/contexts';
import { useTheme } from '@/theme/useTheme';

interface ReportPreviewPanelProps {
  html: string;
  footer: ReactNode;
  onClose: () => void;
}

/** Every page of the report, full screen. It must be rendered inside an Overlay. */
export function ReportPreviewPanel({
  html,
  footer,
  onClose,
}: ReportPreviewPanelProps): ReactElement {
  const { colors } = useTheme();
  const { HtmlPreview } = useServices();
  const progress = useRequiredContext(OverlayProgressContext, 'OverlayProgressContext');
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View
      role="dialog"
      aria-label="Report preview"
      aria-modal
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <Screen
        header={
          <NavigationBar
            title="Preview"
            subtitle="Pinch to zoom"
            action={{ label: 'Done', onPress: onClose }}
          />
        }
        footer={footer}
        body="fullBleed"
        contentStyle={{ backgroundColor: colors.illustrationFill }}
      >
        <HtmlPreview html={html} isInteractive />
      </Screen>
    </Animated.View>
  );
}
