import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrackedCamera } from '@/components/camera/TrackedCamera';
import { CameraArea } from '@/components/session/CameraArea';
import { EndConfirmation } from '@/components/session/EndConfirmation';
import { PromptOverlay } from '@/components/session/PromptOverlay';
import { SessionFooter } from '@/components/session/SessionFooter';
import { SessionHeader } from '@/components/session/SessionHeader';
import { ToolSwitchCard } from '@/components/session/ToolSwitchCard';
import { colors } from '@/config/theme';
import { getFacePath } from '@/content/facePaths';
import { getRoutineSteps } from '@/content/routines';
import type { SessionEventType } from '@/domain/sessionReducer';
import { getCurrentStep, getPrompt } from '@/domain/sessionState';
import type { TrackingStatus } from '@/hooks/useFaceTracking';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSession } from '@/hooks/useSession';
import { useSessionProgress } from '@/hooks/useSessionProgress';
import type { RootScreenProps } from '@/navigation/routes';

const TRACKING_EVENT_TYPES: Record<TrackingStatus, SessionEventType> = {
  searching: 'faceLost',
  tracking: 'faceFound',
  lost: 'faceLost',
  failed: 'cameraFailed',
};

export function SessionScreen({ navigation, route }: RootScreenProps<'Session'>): ReactNode {
  const { scenarioId, method } = route.params;
  const { state, sendEvent } = useSession(getRoutineSteps(scenarioId, method), (log) =>
    log ? navigation.replace('PostSession', { log }) : navigation.goBack(),
  );
  const progress = useSessionProgress(state);
  const footerLayout = useLayoutSize();
  const step = getCurrentStep(state);
  const prompt = getPrompt(state);

  return (
    <View style={styles.screen}>
      {/* A flattened view would reparent the camera whenever aria-hidden changes. */}
      <View collapsable={false} aria-hidden={state.isConfirmingEnd} style={styles.screen}>
        <TrackedCamera
          path={state.stage === 'positioning' ? null : getFacePath(step.pathId)}
          repProgress={progress.repProgress}
          onStatusChange={(status) => sendEvent(TRACKING_EVENT_TYPES[status])}
        />
        <PromptOverlay prompt={prompt} footerHeight={footerLayout.size?.height} />
        <SessionHeader
          state={state}
          routineProgress={progress.routineProgress}
          onEnd={() => sendEvent('requestEnd')}
        />
        <CameraArea prompt={prompt} sendEvent={sendEvent} />
        {prompt === 'toolSwitch' && (
          <ToolSwitchCard
            nextTool={step.toolRequired}
            onContinue={() => sendEvent('confirmTool')}
          />
        )}
        {prompt !== 'toolSwitch' && prompt !== 'cameraFailed' && (
          <SessionFooter
            state={state}
            sendEvent={sendEvent}
            progress={progress}
            onLayout={footerLayout.onLayout}
          />
        )}
      </View>
      {state.isConfirmingEnd && (
        <EndConfirmation
          completedStepCount={state.completedStepIndexes.size}
          onConfirm={() => sendEvent('confirmEnd')}
          onCancel={() => sendEvent('cancelEnd')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundEnd },
});
