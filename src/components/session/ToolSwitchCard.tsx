import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { SheetSurface } from '@/components/common/SheetSurface';
import { Text } from '@/components/common/Text';
import { METHOD_ICONS } from '@/components/routines/methodIcons';
import { sizes, spacing } from '@/config/theme';
import { MAX_CAMERA_FONT_SCALE } from '@/config/typography';
import type { Method } from '@/content/methods';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const TILE_SIZE = 92;

const TOOL_INSTRUCTIONS = [
  { name: 'angle', icon: 'speedometer-outline' },
  { name: 'edge', icon: 'gua-sha' },
  { name: 'pressure', icon: 'water-outline' },
  { name: 'handsInstead', icon: 'alert-circle-outline' },
] as const satisfies readonly { name: string; icon: IconName }[];

function SwitchIllustration({ nextTool, size }: { nextTool: Method; size: number }): ReactNode {
  const isToolNext = nextTool === 'tool';

  return (
    <View style={styles.illustration}>
      <Icon
        name={METHOD_ICONS[isToolNext ? 'hands' : 'tool']}
        size={size * 0.6}
        color="textSecondary"
      />
      <Icon name="arrow-forward" size={24} color="textSecondary" />
      <IconTile icon={METHOD_ICONS[nextTool]} tone={isToolNext ? 'jade' : 'accent'} size={size} />
    </View>
  );
}

function ToolInstructions(): ReactNode {
  const { t } = useTranslation();

  return TOOL_INSTRUCTIONS.map(({ name, icon }) => {
    const isCaution = name === 'handsInstead';
    return (
      <View key={name} style={styles.instruction}>
        <Icon name={icon} size={22} color={isCaution ? 'amber' : 'jade'} />
        <Text
          variant="bodyLarge"
          color={isCaution ? 'amber' : 'textBody'}
          maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}
          style={styles.instructionText}
        >
          {t(`session.toolSwitch.tool.${name}`)}
        </Text>
      </View>
    );
  });
}

interface ToolSwitchCardProps {
  nextTool: Method;
  onContinue: () => void;
}

/** A press anywhere on the card continues; screen readers use the button. */
export function ToolSwitchCard({ nextTool, onContinue }: ToolSwitchCardProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const title = t(`session.toolSwitch.${nextTool}.title`);
  useAnnouncement(title);

  return (
    <SheetSurface>
      <Pressable accessible={false} hitSlop={spacing.xl} onPress={onContinue} style={styles.card}>
        <SwitchIllustration nextTool={nextTool} size={isCompact ? sizes.button : TILE_SIZE} />
        <View style={styles.text}>
          <Text
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            align="center"
            maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}
          >
            {title}
          </Text>
          {nextTool === 'tool' ? (
            <ToolInstructions />
          ) : (
            <Text variant="bodyLarge" align="center" maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}>
              {t('session.toolSwitch.hands.hint')}
            </Text>
          )}
        </View>
        <Button
          label={t('common.continue')}
          onPress={onContinue}
          style={!isCompact && styles.tallButton}
        />
      </Pressable>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
  },
  text: { gap: spacing.sm },
  instruction: { flexDirection: 'row', gap: spacing.sm },
  instructionText: { flex: 1 },
  tallButton: { minHeight: 68 },
});
