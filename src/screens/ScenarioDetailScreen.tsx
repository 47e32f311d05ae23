import { type ReactNode, useState } from 'react';

import { Button } from '@/components/common/Button';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { METHOD_ICONS } from '@/components/routines/methodIcons';
import { PreparationSection } from '@/components/routines/PreparationSection';
import { ScenarioHero } from '@/components/routines/ScenarioHero';
import { StepList } from '@/components/routines/StepList';
import { ToolGuideSection } from '@/components/routines/ToolGuideSection';
import { type Method, METHODS } from '@/content/methods';
import { getPreparation } from '@/content/preparation';
import { getRoutineSteps } from '@/content/routines';
import { getScenario } from '@/content/scenarios';
import { useTranslation } from '@/context/LocaleProvider';
import { useSessionStart } from '@/hooks/useSessionStart';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import type { RootScreenProps } from '@/navigation/routes';

export function ScenarioDetailScreen({ route }: RootScreenProps<'ScenarioDetail'>): ReactNode {
  const { scenarioId } = route.params;
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  // Settings render one task after an update, too late for a Start press that is already queued.
  const [method, setMethod] = useState(settings.method);
  const { icon, accessibilityHint, isStarting, startSession } = useSessionStart(scenarioId, method);
  const scenario = getScenario(scenarioId);
  const steps = getRoutineSteps(scenarioId, method);

  function selectMethod(nextMethod: Method): void {
    setMethod(nextMethod);
    updateSettings({ method: nextMethod });
  }

  return (
    <Screen
      header={<NavigationBar title={t(scenario.titleKey)} isFloating />}
      isFooterAlwaysPinned
      footer={
        <Button
          label={t('routines.start')}
          icon={icon}
          accessibilityHint={accessibilityHint}
          isLoading={isStarting}
          onPress={startSession}
        />
      }
    >
      <ScenarioHero scenario={scenario} steps={steps} />
      <SegmentedControl
        options={METHODS.map((value) => ({
          value,
          label: t(`routines.methods.${value}`),
          icon: METHOD_ICONS[value],
        }))}
        selectedValue={method}
        onSelect={selectMethod}
      />
      {method === 'tool' && (
        <Text variant="caption" color="amber">
          {t('session.toolSwitch.tool.handsInstead')}
        </Text>
      )}
      <PreparationSection items={getPreparation(scenarioId, method)} />
      <StepList steps={steps} />
      {method === 'tool' && <ToolGuideSection />}
    </Screen>
  );
}
